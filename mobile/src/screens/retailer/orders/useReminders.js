import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { reminderPush, remindersFor } from '@rules/planning/reminders';
import { useReminderLead } from '@/hooks/useReminderLead';
import { useUser } from '@/hooks/useUser';
import { setLocalAlerts } from '@/services/localAlerts';
import { selectClockOffset } from '@/store/server/clock';
import { selectUid } from '@/store/session/slice';

const GROUP = 'usual';

function alertsFor(partners, lead, uid, clockOffset) {
  return partners
    .filter((partner) => partner.complete)
    .flatMap((partner) =>
      remindersFor(partner, lead).map((reminder) => {
        const { target, ...words } = reminderPush(partner.name, reminder, lead);
        const id = `${partner.uid} ${reminder.deliveryDate} ${reminder.slot}`;
        return { id, at: reminder.at - clockOffset, ...words, data: { uid, target } };
      }),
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
