import { useState } from 'react';
import { holidayLabel } from '@rules/planning/schedule-words';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useIsOffline } from '@/hooks/useIsOffline';
import { showOutcome } from '@/screens/common/standing/outcome';
import { useAddHoliday, useChangeHoliday, useTakeBackHoliday } from '@/store/api/holidays';
import { PartnerEffects } from './PartnerEffects';

const NEEDS_CONNECTION = 'You are offline. A holiday can be set or changed only with a connection.';

/** Saves a holiday, or takes back the `previous` one. `busy` names the one in progress, and `failure` is a message. */
export function useHolidayActions({ partners, previous, onDone }) {
  const [{ busy, failure }, setProgress] = useState({});
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [add] = useAddHoliday();
  const [change] = useChangeHoliday();
  const [remove] = useTakeBackHoliday();

  async function perform(name, send, done) {
    if (isOffline) return setProgress({ failure: NEEDS_CONNECTION });
    setProgress({ busy: name });
    const { data, error } = await send();
    setProgress({ failure: error?.message });
    if (error) return undefined;
    showOutcome(done, data?.warnings);
    return onDone();
  }

  const save = (dates) =>
    perform(
      'save',
      () => (previous ? change({ id: previous.id, ...dates }) : add(dates)),
      `Holiday set: ${holidayLabel(dates)}`,
    );

  async function takeBack() {
    const sure = await confirm({
      title: 'Take back this holiday?',
      message: holidayLabel(previous),
      content: partners.map((partner) => (
        <PartnerEffects key={partner.uid} partner={partner} holiday={null} previous={previous} />
      )),
      choices: [{ label: 'Take it back' }],
      cancelLabel: 'Keep the holiday',
    });
    if (sure) await perform('takeBack', () => remove(previous.id), 'Holiday taken back');
  }

  return { save, takeBack, busy, failure };
}
