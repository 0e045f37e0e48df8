import { useConfirm } from '@/components/overlays/useConfirm';
import { useSignInByCode } from '@/store/api/auth';
import { ContactByCode } from '../common/account/ContactByCode';
import { unbrokenPhone } from '../common/connections/words';

const BY_EMAIL = { label: 'Sign in by email and link this number', value: 'email' };
const BY_OLD_NUMBER = { label: 'Sign in with my old number', value: 'phone' };
const START_ANEW = { label: 'Start a new account', value: 'new', variant: 'neutral' };

/** What to ask before the number starts a second account, if there may be a first. */
function questionFor({ recoveredByEmail, listedByEmailAccount, listedByAccount }, phone) {
  if (recoveredByEmail) {
    return {
      title: 'This number no longer opens its account',
      message:
        'A code sent to that account’s email set a new password. If that was you, link the number again. If the email was not yours, its owner now holds the account.',
      choices: [BY_EMAIL, START_ANEW],
    };
  }
  if (!listedByAccount) return null;
  return {
    title: 'Do you already have an account?',
    message: `An account lists ${phone}, but signs in another way. If it is yours, link the number to keep your orders in one place.`,
    choices: [...(listedByEmailAccount ? [BY_EMAIL] : []), BY_OLD_NUMBER, START_ANEW],
  };
}

/** `onLinkInstead(phone, method)` says that its owner will first sign in to the account that they have. */
export function PhoneSignIn({ onSignedIn, onLinkInstead }) {
  const [signInByCode] = useSignInByCode();
  const confirm = useConfirm();

  async function check({ phone, code }) {
    const { data, error } = await signInByCode({ phone, code });
    if (error) return error;
    const question = questionFor(data, unbrokenPhone(phone));
    const choice = question ? await confirm({ ...question, cancelLabel: null }) : 'new';
    if (choice === 'new') await onSignedIn({ ...data, phone });
    else onLinkInstead(phone, choice ?? question.choices[0].value);
    return undefined;
  }

  return <ContactByCode kind="phone" purpose="signIn" hideLabel check={check} />;
}
