import { Banner } from '@/components/feedback/Banner';
import { unbrokenPhone } from '../common/connections/words';

export function LinkReminder({ phone, onDismiss }) {
  const text = `Sign in as you did before, then link ${unbrokenPhone(phone)}.`;
  return <Banner kind="info" text={text} onDismiss={onDismiss} />;
}
