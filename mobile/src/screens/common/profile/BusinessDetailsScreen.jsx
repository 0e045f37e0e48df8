import { Button } from '@/components/buttons/Button';
import { FieldError } from '@/components/forms/FieldError';
import { Screen } from '@/components/layout/Screen';
import { showToast } from '@/components/feedback/toast';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { useUser } from '@/hooks/useUser';
import { BusinessFields } from '../account/BusinessFields';
import { useBusinessForm } from '../account/useBusinessForm';

export function BusinessDetailsScreen() {
  const form = useBusinessForm(useUser());
  const leave = useLeaveGuard(form.hasChanges);

  async function save() {
    if (!(await form.save())) return;
    showToast({ text: 'Details saved' });
    leave();
  }

  const footer = (
    <>
      <FieldError>{form.errors.form}</FieldError>
      <Button title="Save" busy={form.saving} onPress={save} />
    </>
  );

  return (
    <Screen scroll back title="Business details" footer={footer}>
      <BusinessFields form={form} />
    </Screen>
  );
}
