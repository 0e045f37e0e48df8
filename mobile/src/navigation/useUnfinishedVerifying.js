import { useEffect, useEffectEvent } from 'react';
import { useAwaitedCode } from '@/hooks/useAwaitedCode';
import { useSaved } from '@/hooks/useSaved';
import { useOpen } from '@/hooks/useOpen';

/** Carries on with linking a number once the sign-in is done, and with a code that the app was closed on. */
export function useUnfinishedVerifying() {
  const [phone, setPhone] = useSaved('phoneToLink');
  const [awaited] = useAwaitedCode();
  const open = useOpen();

  const link = useEffectEvent(() => {
    setPhone(undefined);
    open('VerifyPhone', { phone });
  });
  useEffect(() => {
    if (phone) link();
  }, [phone]);

  const resume = useEffectEvent(() => {
    if (awaited?.purpose === 'verify') open(awaited.kind === 'phone' ? 'VerifyPhone' : 'VerifyEmail');
  });
  useEffect(() => resume(), []);
}
