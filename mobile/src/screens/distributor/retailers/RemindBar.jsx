import { Button } from '@/components/buttons/Button';
import { showToast } from '@/components/feedback/toast';
import { TotalBar } from '@/components/layout/TotalBar';
import { useConfirm } from '@/components/overlays/useConfirm';
import { slotLook } from '@/constants/looks';
import { useIsOffline } from '@/hooks/useIsOffline';
import { NO_SIGNAL } from '@/screens/common/orders/orderWords';
import { closesBriefly } from '@/screens/common/slots/slotWords';
import { useRemindShops } from '@/store/api/reminders';
import { dateLabel } from '@rules/dates';
import { SLOTS, isSlotOpen } from '@rules/slots';
import { countOf } from '@rules/text';
import { useNotOrdered } from './useNotOrdered';

const remindedSentence = (count) =>
  count > 0 ? `${countOf(count, 'shop')} reminded` : 'No shop needed a reminder any more';

/** How many of the shops on show are still to order for a date, and a reminder for those that can have one. */
export function RemindBar({ filters }) {
  const { data, shown: shops, date, calendar } = useNotOrdered(filters);
  const confirm = useConfirm();
  const offline = useIsOffline();
  const [remindShops, { isLoading }] = useRemindShops();
  if (!data) return <TotalBar title="Not ordered" />;

  const slot = SLOTS.find((each) => isSlotOpen(calendar, date, each));
  const due = slot ? shops.filter(({ listed, remindedAt }) => !listed && !remindedAt) : [];
  const label = `Remind ${countOf(due.length, 'shop')}`;

  async function remind() {
    const isSure = await confirm({
      title: `${label}?`,
      message: `Each is told that you have no order from it for ${dateLabel(date)}. A shop is reminded only once for a day. Shops without the app need a call.`,
      choices: [{ label: 'Send reminders' }],
    });
    if (!isSure) return;
    const { data: sent, error } = await remindShops({ date, retailerUids: due.map(({ uid }) => uid) });
    showToast(error ? { kind: 'error', text: error.message } : { text: remindedSentence(sent.reminded) });
  }

  return (
    <TotalBar
      caption={slot ? `${slotLook(slot).label} · ${closesBriefly(calendar, date, slot)}` : 'Closed to shops'}
      total={`${shops.length} to go`}
      detail={offline && due.length > 0 && NO_SIGNAL}
    >
      <Button
        title={due.length > 0 ? `Remind ${due.length}` : 'Remind'}
        label={label}
        busy={isLoading}
        disabled={offline || due.length === 0}
        onPress={remind}
      />
    </TotalBar>
  );
}
