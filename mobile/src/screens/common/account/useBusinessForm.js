import currencies from 'country-to-currency';
import { useState } from 'react';
import { useForm } from '@/hooks/useForm';
import { useSaveProfile } from '@/store/api/profile';
import { formatPhone, readPhone, regionOfPhone } from '@rules/contact';
import { readText } from '@rules/text-fields';
import { DEFAULT_LOCALE } from '@rules/zones';
import { useLikelyRegion } from './PhoneField';

const FIELD_OF_REFUSAL = { phone_taken: 'phone', currency_fixed: 'currency' };

/** A phone's language says little about where it trades, so the contact phone's country decides. */
const currencyOfPhone = (text, region) =>
  currencies[regionOfPhone(readPhone(text, region).value) ?? region] ?? DEFAULT_LOCALE.currency;

/** The form behind Role setup and Business details. `save()` resolves to whether it was saved. */
export function useBusinessForm({ role, businessName = '', phone, area, timeZone, currency }) {
  const likelyRegion = useLikelyRegion();
  const form = useForm(
    {
      role,
      businessName,
      phone: formatPhone(phone) ?? '',
      region: regionOfPhone(phone),
      area: area ?? '',
      timeZone,
      currency,
    },
    {
      role: (value) => (value ? { value } : { problem: 'Choose Retailer or Distributor' }),
      businessName: (text) => readText('businessName', text),
      phone: (text, { region }) => readPhone(text, region ?? likelyRegion),
      area: (text) => readText('area', text),
    },
  );
  const [saveProfile, { isLoading: saving }] = useSaveProfile();
  const [takenPhone, setTakenPhone] = useState(null);
  const region = form.values.region ?? likelyRegion;
  const shownCurrency = form.values.currency ?? currencyOfPhone(form.values.phone, region);

  async function save() {
    const values = form.read();
    if (!values) return false;
    const { error } = await saveProfile({
      role: values.role,
      businessName: values.businessName,
      phone: values.phone,
      area: values.area,
      ...(values.role === 'distributor' && { timeZone: values.timeZone, currency: shownCurrency }),
    });
    setTakenPhone(error?.code === 'phone_taken' ? values.phone : null);
    if (error) form.refuse(error, FIELD_OF_REFUSAL[error.code]);
    return !error;
  }

  return { ...form, values: { ...form.values, currency: shownCurrency }, region, takenPhone, saving, save };
}
