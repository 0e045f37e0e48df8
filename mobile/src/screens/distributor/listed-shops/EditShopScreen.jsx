import { Button } from '@/components/buttons/Button';
import { QueryState } from '@/components/feedback/QueryState';
import { showToast } from '@/components/feedback/toast';
import { FieldError } from '@/components/forms/FieldError';
import { Screen } from '@/components/layout/Screen';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { useConnection } from '@/store/api/connections';
import { useChangeShop } from '@/store/api/shops';
import { detailsOf } from '@rules/listed-shops';
import { ShopFields } from './ShopFields';
import { useShopForm } from './useShopForm';

const TITLE = 'Edit shop';

function EditShop({ connection }) {
  const form = useShopForm(detailsOf(connection));
  const leave = useLeaveGuard(form.hasChanges);
  const [changeShop, { isLoading }] = useChangeShop();

  async function save() {
    const details = form.readDetails();
    if (!details) return;
    const { error } = await changeShop({ id: connection.id, ...details });
    if (error) return form.refuse(error);
    showToast({ text: 'Shop saved' });
    leave();
  }

  const footer = (
    <>
      <FieldError>{form.errors.form}</FieldError>
      <Button title="Save" busy={isLoading} onPress={save} />
    </>
  );
  return (
    <Screen title={TITLE} back scroll footer={footer}>
      <ShopFields form={form} onSubmit={save} />
    </Screen>
  );
}

export function EditShopScreen({ route }) {
  const connection = useConnection(route.params.connectionId);
  if (connection.data) return <EditShop connection={connection.data} />;
  return (
    <Screen title={TITLE} back scroll>
      <QueryState query={connection} />
    </Screen>
  );
}
