import { useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { useForm } from '@/hooks/useForm';
import { useRequestCode } from '@/store/api/auth';
import { formatPhone, readPhone } from '@rules/contact';
import { CodeEntry } from './CodeEntry';
import { PhoneField, useLikelyRegion } from './PhoneField';

/** Asks for a number, sends it a code and takes that. `check({ phone, code })` resolves to an error, or to nothing. */
export function PhoneByCode({ initialPhone, hideLabel, check }) {
  const likelyRegion = useLikelyRegion();
  const form = useForm(
    { phone: formatPhone(initialPhone) ?? '', region: null },
    { phone: (text, { region }) => readPhone(text, region ?? likelyRegion) },
  );
  const [requestCode, { isLoading }] = useRequestCode();
  const [sentTo, setSentTo] = useState(null);

  async function send() {
    const phone = form.read()?.phone;
    if (!phone) return;
    const { error } = await requestCode({ phone });
    if (error) form.refuse(error, 'phone');
    else setSentTo(phone);
  }

  if (sentTo) {
    return (
      <CodeEntry
        phone={sentTo}
        check={(code) => check({ phone: sentTo, code })}
        onChangeNumber={() => setSentTo(null)}
      />
    );
  }
  return (
    <>
      <PhoneField
        label="Mobile number"
        hideLabel={hideLabel}
        placeholder={hideLabel ? 'Mobile number' : undefined}
        region={form.values.region ?? likelyRegion}
        onChangeRegion={(region) => form.set('region', region)}
        onSubmitEditing={send}
        {...form.field('phone')}
      />
      <Button title="Send code" busy={isLoading} onPress={send} />
    </>
  );
}
