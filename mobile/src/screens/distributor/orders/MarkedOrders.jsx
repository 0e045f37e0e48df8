import { Text } from '@/components/base/Text';
import { ChangeLines, LargeLines } from '@/screens/common/orders/ChangeLines';
import { Callout } from '@/screens/common/orders/Callout';
import { LineList } from '@/screens/common/quantities/LineList';
import { countOf } from '@rules/text';

function titleOf({ order, change, large }) {
  if (change) return `${order.retailerName} · changed`;
  return large.length > 0 ? `${order.retailerName} · much more than usual` : `${order.retailerName} · new`;
}

/** What a Review points out: each change in full, what is far above usual, and new orders. */
export function MarkedOrders({ review: { plain, marked, shown, offered } }) {
  const unnamed = offered.length - plain.length - shown.length;
  const held = plain.length + marked.length - offered.length;
  return (
    <>
      {shown.map(({ order, change, large }) => (
        <Callout key={order.id} title={titleOf({ order, change, large })}>
          {change ? <ChangeLines change={change} /> : null}
          {large.length > 0 ? <LargeLines lines={large} /> : null}
          {change || large.length > 0 ? null : <LineList lines={order.lines} />}
        </Callout>
      ))}
      {unnamed > 0 ? <Text variant="meta">{`And ${unnamed} more, new or changed.`}</Text> : null}
      {held > 0 ? (
        <Text variant="meta">{`${countOf(held, 'more order')} to check will stay pending, and be shown next time.`}</Text>
      ) : null}
    </>
  );
}
