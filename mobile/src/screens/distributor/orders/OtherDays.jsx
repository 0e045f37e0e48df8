import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/base/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { slotLook } from '@/constants/looks';
import { colors, space } from '@/constants/theme';
import { deliveryLabel } from '@/screens/common/orders/orderWords';
import { dateLabel, nearDayName } from '@rules/dates';
import { sumOf } from '@rules/sums';
import { countOf } from '@rules/text';
import { NO_FILTERS } from './useDayView';

const dayWords = (date, today) => nearDayName(date, today)?.toLowerCase() ?? dateLabel(date);

function headline(days, today) {
  const ahead = days.filter((day) => !day.earlier);
  const pending = sumOf(ahead, (day) => day.pending);
  const leftOpen = sumOf(days, (day) => (day.earlier ? day.pending + day.confirmed : 0));
  const where =
    new Set(ahead.map((day) => day.date)).size === 1 ? dayWords(ahead[0].date, today) : 'other days';
  return [
    pending > 0 && `${pending} pending for ${where}`,
    leftOpen > 0 && `${countOf(leftOpen, 'earlier order')} left open`,
  ]
    .filter(Boolean)
    .join(' · ');
}

const countsOf = ({ pending, confirmed }) =>
  [pending > 0 && `${pending} pending`, confirmed > 0 && `${confirmed} confirmed`].filter(Boolean).join(', ');

/** Points to the slots of `daysWaiting`: straight to the only one, or else through a list. */
export function OtherDays({ days, today, onOpen }) {
  const [listing, setListing] = useState(false);

  function open({ date, slot }) {
    setListing(false);
    onOpen({ date, slot, ...NO_FILTERS });
  }

  return (
    <>
      <Touchable
        onPress={() => (days.length === 1 ? open(days[0]) : setListing(true))}
        style={styles.pointer}
      >
        <Icon name="time-outline" size={16} color="pending" />
        <Text variant="chip" color="pending" style={styles.words}>
          {headline(days, today)}
        </Text>
        <Icon name="chevron-forward" size={16} color="pending" />
      </Touchable>
      <Sheet visible={listing} title="Other days" onClose={() => setListing(false)}>
        {days.map((day) => (
          <ListRow
            key={day.date + day.slot}
            icon={slotLook(day.slot).icon}
            tone={day.earlier ? 'danger' : 'pending'}
            title={deliveryLabel({ deliveryDate: day.date, slot: day.slot })}
            subtitle={day.earlier ? `Left open: ${countsOf(day)}` : countsOf(day)}
            chevron
            onPress={() => open(day)}
            style={styles.day}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pointer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  words: { flex: 1 },
  day: { paddingVertical: 0 },
});
