import { useConfirm } from '@/components/overlays/useConfirm';
import { useSignInByCode } from '@/store/api/auth';
import { formatPhone } from '@rules/contact';
import { PhoneByCode } from '../common/account/PhoneByCode';

const splitAccountQuestion = (phone) => ({
  title: 'Do you already have an account?',
  message: `An account that signs in by email lists ${formatPhone(phone)}. If it is yours, link the number to keep your orders in one place.`,
  choices: [
    { label: 'Sign in by email and link this number', value: 'link' },
    { label: 'Start a new account', value: 'new', variant: 'neutral' },
  ],
  cancelLabel: null,
});

export function PhoneSignIn({ onSignedIn, onLinkInstead }) {
  const [signInByCode] = useSignInByCode();
  const confirm = useConfirm();

  async function check({ phone, code }) {
    const { data, error } = await signInByCode({ phone, code });
    if (error) return error;
    if (data.listedByEmailAccount && (await confirm(splitAccountQuestion(phone))) !== 'new')
      onLinkInstead(phone);
    else await onSignedIn({ ...data, phone });
    return undefined;
  }

  return <PhoneByCode hideLabel check={check} />;
}
