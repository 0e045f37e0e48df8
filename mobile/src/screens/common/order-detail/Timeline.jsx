import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { statusLook } from '@/constants/looks';
import { colors, radius, space, tones } from '@/constants/theme';
import { useServerNow } from '@/hooks/useServerNow';
import { momentLabel } from '@/services/deviceFormat';
import { ADJUST_REASON_LABELS } from '@rules/adjustments';
import { EDITED, changesOf, changesSince } from '@rules/order-changes';
import { ChangeLines } from '../orders/ChangeLines';

const DOT = 28;
const STILL_TO_COME = { pending: ['confirmed', 'delivered'], confirmed: ['delivered'] };
const AWAITED = { confirmed: 'Confirmation', delivered: 'Delivery' };

function author(order, { status, byUid }, viewerUid) {
  if (status === 'pending' && order.standingOrderId) return 'placed as a standing order';
  const name = byUid === order.retailerUid ? order.retailerName : order.distributorName;
  return `${status === 'pending' ? 'placed by' : 'by'} ${byUid === viewerUid ? 'you' : name}`;
}

function changeLook({ reason }) {
  const look = { icon: 'create-outline', tone: 'notice' };
  if (reason === EDITED) return { ...look, label: 'Edited' };
  return { ...look, label: ['Adjusted', ADJUST_REASON_LABELS[reason]].filter(Boolean).join(' · ') };
}

/** An order's moves and changes in the order in which they happened. Versions decide, as clocks can tie. */
function eventsOf(order) {
  const moves = [...order.history];
  const changes = changesSince(order, 1);
  // An order that moved from the other slot brought these along.
  const earlier = changesOf(order).filter((change) => !changes.includes(change));
  // Each event raises the version by one. An edit from before changes were kept has left no event.
  const unrecorded = Math.max(0, order.version - moves.length - changes.length);
  const events = moves.splice(0, 1);
  for (const change of changes) {
    while (moves.length > 0 && moves[0].at <= change.at && events.length + unrecorded + 1 < change.version) {
      events.push(moves.shift());
    }
    events.push(change);
  }
  return [...earlier, ...events, ...moves];
}

/** What has happened to an order, and in grey what is still to come. */
export function Timeline({ order, viewerUid }) {
  const now = useServerNow();
  const steps = [
    ...eventsOf(order).map((entry) => ({
      ...(entry.status ? statusLook(entry.status) : { ...changeLook(entry), change: entry }),
      detail: `${momentLabel(entry.at, now)} · ${author(order, entry, viewerUid)}`,
    })),
    ...(STILL_TO_COME[order.status] ?? []).map((status) => ({ label: AWAITED[status] })),
  ];

  return (
    <View role="list">
      {steps.map(({ label, icon, tone, detail, change }, place) => {
        const isLast = place === steps.length - 1;
        return (
          <View key={place} role="listitem" style={styles.step}>
            <View style={styles.track}>
              <View style={[styles.dot, tone ? { backgroundColor: tones[tone].color } : styles.awaited]}>
                {icon ? <Icon name={icon} size={16} color="onAccent" /> : null}
              </View>
              {isLast ? null : <View style={styles.line} />}
            </View>
            <View style={[styles.words, !isLast && styles.spaced]}>
              <Text variant="label" color={tone ? 'text' : 'secondary'}>
                {label}
              </Text>
              <Text variant="meta">{detail ?? 'still to come'}</Text>
              {change ? <ChangeLines change={change} /> : null}
              {change?.note ? <Text color="notice">{change.note}</Text> : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center' },
  dot: {
    width: DOT,
    height: DOT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  awaited: { borderWidth: 2, borderColor: colors.strongBorder },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { flex: 1 },
  spaced: { paddingBottom: space.lg },
});
