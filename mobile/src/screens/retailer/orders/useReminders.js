import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { slotLabel } from '@rules/slots';
import { remindersFor } from '@rules/usual-offer';
import { useSaved } from '@/hooks/useSaved';
import { useUser } from '@/hooks/useUser';
import { setLocalAlerts } from '@/services/localAlerts';
import { selectClockOffset } from '@/store/server/clock';
import { selectUid } from '@/store/session/slice';

const GROUP = 'usual';

export const REMINDER_LEADS = [
  { value: 30, label: '30 minutes' },
  { value: 60, label: '1 hour' },
  { value: 180, label: '3 hours' },
  { value: 540, label: '9 hours' },
];

/** How many minutes before the cut-off the shop is reminded; undefined when it is not. */
export const useReminderLead = () => useSaved('reminder lead');

function alertsFor(partners, lead, uid, clockOffset) {
  const left = REMINDER_LEADS.find(({ value }) => value === lead).label;
  return partners
    .filter((partner) => partner.complete)
    .flatMap((partner) =>
      remindersFor(partner, lead).map(({ deliveryDate, slot, at }) => ({
        id: `${partner.uid} ${deliveryDate} ${slot}`,
        at: at - clockOffset,
        title: 'You have not ordered yet',
        body: `${partner.name}, ${slotLabel(deliveryDate, slot)}. Ordering closes in ${left}.`,
        data: { uid, target: { type: 'day', id: deliveryDate } },
      })),
    );
}

/** Keeps the phone's reminders in step with the usual orders that are still to be placed. */
export function useReminders(partners) {
  const store = useStore();
  const [lead] = useReminderLead();
  const uid = useUser()?.uid;
  const clockOffset = useSelector(selectClockOffset);
  // As text, so that the phone is asked again only when an alert has really changed.
  const alerts = JSON.stringify(lead && partners ? alertsFor(partners, lead, uid, clockOffset) : []);

  useEffect(() => {
    setLocalAlerts(GROUP, JSON.parse(alerts));
    // Reminders outlast the app, but not the account.
    return () => void (selectUid(store.getState()) || setLocalAlerts(GROUP, []));
  }, [alerts, store]);
}
