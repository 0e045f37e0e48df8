import { useForm } from '@/hooks/useForm';
import { useUser } from '@/hooks/useUser';
import { useLikelyRegion } from '@/screens/common/account/PhoneField';
import { formatPhone, readOptionalPhone, regionOfPhone } from '@rules/contact';
import { readText } from '@rules/text-fields';

/** A distributor's shops are where the distributor is. */
export function useOwnRegion() {
  const likelyRegion = useLikelyRegion();
  return regionOfPhone(useUser().phone) ?? likelyRegion;
}

/** The form for a listed shop's ShopDetails, which `readDetails()` gives unless something is wrong. */
export function useShopForm({ businessName = '', phone, area } = {}) {
  const ownRegion = useOwnRegion();
  const form = useForm(
    {
      businessName,
      phone: formatPhone(phone) ?? '',
      region: regionOfPhone(phone) ?? ownRegion,
      area: area ?? '',
    },
    {
      businessName: (text) => readText('shopName', text),
      phone: (text, { region }) => readOptionalPhone(text, region),
      area: (text) => readText('area', text),
    },
  );

  function readDetails() {
    const values = form.read();
    return values && { businessName: values.businessName, phone: values.phone, area: values.area || null };
  }

  return { ...form, readDetails };
}
