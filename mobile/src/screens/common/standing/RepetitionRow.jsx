import { linesLabel } from '@rules/order-lines';
import { isToBeOrdered } from '@rules/planning/schedule';
import { repetitionReason } from '@rules/planning/schedule-words';
import { Icon } from '@/components/base/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/base/Text';
import { statusLook } from '@/constants/looks';
import { useOpen } from '@/hooks/useOpen';
import { money } from '@/services/deviceFormat';
import { SlotTitle } from '../slots/SlotTitle';

const NAMED_LINES = 2;

const SCHEDULED = { label: 'Scheduled', icon: 'repeat', tone: 'neutral' };
const NOT_COMING = { label: 'Not coming', icon: 'alert-circle-outline', tone: 'danger' };
const CHIPS = {
  scheduled: SCHEDULED,
  changed: SCHEDULED,
  skipped: { label: 'Skipped', icon: 'play-skip-forward-outline', tone: 'neutral' },
  paused: statusLook('paused'),
  reopened: { label: 'Not ordered', icon: 'alert-circle-outline', tone: 'pending' },
};

// The order has a row of its own, and a second one would look like a second order.
function ShortfallNote({ repetition, onPress }) {
  return (
    <ListRow
      onPress={onPress}
      chevron
      left={<Icon name="alert-circle-outline" size={18} color="notice" />}
      title={
        <Text variant="meta" color="notice">
          {`Smaller ${repetition.slot} order: ${repetitionReason(repetition)}`}
        </Text>
      }
    />
  );
}

/** On the Orders tab: a repetition that is still to be ordered, or was stopped or shrunk, with its reason. */
export function RepetitionRow({ repetition }) {
  const open = useOpen();
  const { standingOrder, slot, state, lines, total } = repetition;
  const show = () => open('StandingOrder', { standingOrderId: standingOrder.id });
  if (state === 'ordered') return <ShortfallNote repetition={repetition} onPress={show} />;

  const chip = CHIPS[state] ?? NOT_COMING;
  // The chip already says that it is skipped or paused.
  const warning = state === 'skipped' || state === 'paused' ? null : repetitionReason(repetition);
  const summary = isToBeOrdered(repetition)
    ? `${linesLabel(lines, NAMED_LINES)} · ${money(total, standingOrder.currency)}`
    : null;
  return (
    <ListRow
      onPress={show}
      title={<SlotTitle slot={slot} repeats />}
      subtitle={summary ?? (warning ? null : 'Standing order')}
      right={<StatusChip {...chip} />}
    >
      {warning ? (
        <Text variant="meta" color="notice">
          {warning}
        </Text>
      ) : null}
    </ListRow>
  );
}
