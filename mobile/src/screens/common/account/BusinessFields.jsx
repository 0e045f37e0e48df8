import { useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Field } from '@/components/forms/Field';
import { Select } from '@/components/pickers/Select';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/feedback/toast';
import { useSignInOptions } from '@/store/api/auth';
import { formatPhone } from '@rules/contact';
import { ContactVerification } from './ContactVerification';
import { PhoneField } from './PhoneField';

const optionsWith = (chosen, known = []) =>
  [...new Set([chosen, ...known])].sort().map((value) => ({ value, label: value.replaceAll('_', ' ') }));

function ZoneAndCurrency({ form }) {
  const { data: known } = useSignInOptions();
  const select = (name, names) => ({
    value: form.values[name],
    options: optionsWith(form.values[name], names),
    error: form.errors[name],
    onChange: (value) => form.set(name, value),
  });
  return (
    <Card>
      <Select
        label="Time zone"
        hint="Ordering closes by this clock."
        {...select('timeZone', known?.timeZones)}
      />
      <Select
        label="Currency"
        hint="It cannot change after your first order."
        {...select('currency', known?.currencies)}
      />
    </Card>
  );
}

/** The fields of `useBusinessForm`. With `awaitsCode`, they open on the check of a number. */
export function BusinessFields({ form, awaitsCode = false }) {
  const [verifying, setVerifying] = useState(awaitsCode);
  const isDistributor = form.values.role === 'distributor';

  function takeVerified(phone) {
    setVerifying(false);
    form.set('phone', formatPhone(phone));
    showToast({ text: 'This number is now yours' });
  }

  return (
    <>
      <Card>
        <Field
          label="Business name"
          autoCapitalize="words"
          autoComplete="organization"
          {...form.field('businessName')}
        />
        <PhoneField
          label="Contact phone"
          hint={isDistributor ? 'Shops find you by this number.' : 'Your distributors call this number.'}
          region={form.region}
          onChangeRegion={(region) => form.set('region', region)}
          {...form.field('phone')}
        />
        {form.takenPhone && form.errors.phone ? (
          <Button variant="outline" compact title="Verify by SMS" onPress={() => setVerifying(true)} />
        ) : null}
        <Field label="Area (optional)" autoCapitalize="words" {...form.field('area')} />
      </Card>
      {isDistributor && <ZoneAndCurrency form={form} />}
      <Sheet visible={verifying} onClose={() => setVerifying(false)} title="Verify your number">
        <ContactVerification kind="phone" initial={form.takenPhone} onVerified={takeVerified} />
      </Sheet>
    </>
  );
}
