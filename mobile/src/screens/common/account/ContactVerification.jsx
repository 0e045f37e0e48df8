import { useVerifyContact } from '@/store/api/auth';
import { ContactByCode } from './ContactByCode';

/** Proves by a code that a number or an email is the signed-in account's own. */
export function ContactVerification({ kind, initial, onVerified }) {
  const [verify] = useVerifyContact();

  async function check(proof) {
    const { error } = await verify(proof);
    if (!error) onVerified(proof[kind]);
    return error;
  }

  return <ContactByCode kind={kind} purpose="verify" initial={initial} check={check} />;
}
