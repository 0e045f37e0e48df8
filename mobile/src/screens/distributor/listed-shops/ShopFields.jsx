import { Field } from '@/components/forms/Field';
import { Card } from '@/components/layout/Card';
import { PhoneField } from '@/screens/common/account/PhoneField';

export function ShopFields({ form, onSubmit }) {
  // These are someone else's details, so the phone must not fill in its owner's.
  const shared = { autoComplete: 'off', onSubmitEditing: onSubmit };
  return (
    <Card>
      <Field label="Shop name" autoCapitalize="words" {...shared} {...form.field('businessName')} />
      <PhoneField
        label="Phone (optional)"
        hint="If the shop takes up the app, this number helps to recognise it."
        region={form.values.region}
        onChangeRegion={(region) => form.set('region', region)}
        {...shared}
        {...form.field('phone')}
      />
      <Field label="Area (optional)" autoCapitalize="words" {...shared} {...form.field('area')} />
    </Card>
  );
}
