import { useEffect, useEffectEvent } from 'react';
import { useSaved } from '@/hooks/useSaved';
import { useOpen } from '@/hooks/useOpen';

/** Carries on with "Sign in by email and link this number" once the sign-in is done. */
export function usePhoneToLink() {
  const [phone, setPhone] = useSaved('phoneToLink');
  const open = useOpen();

  const link = useEffectEvent(() => {
    setPhone(undefined);
    open('VerifyPhone', { phone });
  });

  useEffect(() => {
    if (phone) link();
  }, [phone]);
}
