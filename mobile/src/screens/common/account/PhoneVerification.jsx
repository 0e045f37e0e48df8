import { useVerifyPhone } from '@/store/api/auth';
import { PhoneByCode } from './PhoneByCode';

/** Proves by SMS that a number is the signed-in account's own. */
export function PhoneVerification({ initialPhone, onVerified }) {
  const [verifyPhone] = useVerifyPhone();

  async function check(proof) {
    const { error } = await verifyPhone(proof);
    if (!error) onVerified(proof.phone);
    return error;
  }

  return <PhoneByCode initialPhone={initialPhone} check={check} />;
}
