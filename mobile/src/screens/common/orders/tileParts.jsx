// What an OrderTile shares with the tile of a round's stop.
import { Icon } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { useServerNow } from '@/hooks/useServerNow';
import { momentLabel } from '@/services/deviceFormat';

export const needsLook = ({ change, large }) => Boolean(change) || large?.length > 0;

/** With `checked` (true or false) a tile is a checkbox. */
export const tileControl = (checked, handlers) => ({
  role: checked === undefined ? 'button' : 'checkbox',
  'aria-checked': checked,
  ...handlers,
});

export const Tick = ({ checked }) =>
  checked === undefined ? null : (
    <Icon name={checked ? 'checkbox' : 'square-outline'} size={22} color={checked ? 'accent' : 'secondary'} />
  );

export const MarkTag = ({ marks }) =>
  marks.tag ? (
    <Text variant="tag" color={needsLook(marks) ? 'notice' : 'accent'}>
      {marks.tag}
    </Text>
  ) : null;

function EnteredAt({ at }) {
  return <Text variant="caption">{`Entered by you ${momentLabel(at, useServerNow())}`}</Text>;
}

/** Shows only on an order that the distributor entered. */
export const EnteredByYou = ({ order: { standingOrderId, history, distributorUid } }) =>
  !standingOrderId && history[0]?.byUid === distributorUid ? <EnteredAt at={history[0].at} /> : null;
