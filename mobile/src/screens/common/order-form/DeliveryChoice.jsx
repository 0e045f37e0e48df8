import { slotLabel, takesEdits } from '@rules/slots';
import { closesInFull } from '../slots/slotWords';
import { DateStrip } from './DateStrip';
import { DistributorChoice } from './DistributorChoice';
import { SlotChoice } from './SlotChoice';

const NONE = [];

/** From whom and for when. Once the order exists these are `fixed`, and only shown. */
export function DeliveryChoice({ partner, partners, date, slot, fixed, onEdit, onSwitch }) {
  const { calendar } = partner;
  if (fixed) {
    const closing = calendar && takesEdits(calendar, date, slot) && closesInFull(calendar, date, slot);
    const subtitle = [slotLabel(date, slot), closing].filter(Boolean).join(' · ');
    return <DistributorChoice partner={partner} partners={NONE} subtitle={subtitle} />;
  }

  const change = (part) => onEdit((draft) => ({ ...draft, ...part }));
  return (
    <>
      <DistributorChoice partner={partner} partners={partners} onChange={onSwitch} />
      {calendar ? (
        <>
          <DateStrip calendar={calendar} value={date} onChange={(next) => change({ date: next })} />
          <SlotChoice
            calendar={calendar}
            date={date}
            value={slot}
            onChange={(next) => change({ slot: next })}
          />
        </>
      ) : null}
    </>
  );
}
