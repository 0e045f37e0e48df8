import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { unitLabel } from '@rules/order-lines';
import { withQuantity } from '@rules/usual-lines';
import { QuickAdd } from '@/components/forms/QuickAdd';
import { Stepper } from '@/components/forms/Stepper';
import { Text } from '@/components/base/Text';
import { useTextScale } from '@/components/base/useTextScale';
import { CardSlice } from '@/components/layout/CardSlice';
import { mainPart, space } from '@/constants/theme';
import { money } from '@/services/deviceFormat';

const NARROWEST_WORDS = 100;

const unbroken = (words) => words.replaceAll(' ', '\u00a0');

// A line in another unit than the item's says nothing about this item any more.
const inUnitOf = (item, line) => (line?.unit === item.unit ? line : undefined);

export const QuantityRow = memo(function QuantityRow({
  item,
  line,
  earlier,
  earlierLabel,
  currency,
  isFirst,
  isLast,
  showsQuickAdd,
  onChange,
  onActivate,
}) {
  const stepper = useRef(null);
  const flexBasis = NARROWEST_WORDS * useTextScale();
  const { quantity, unitPrice, agreedPrice, problem, text } = inUnitOf(item, line) ?? {
    quantity: 0,
    unitPrice: item.price,
  };
  const earlierQuantity = inUnitOf(item, earlier)?.quantity;
  const price = `${money(agreedPrice ?? item.price, currency)} / ${unitLabel(item.unit)}`;
  const set = (...typed) => onChange((lines) => withQuantity(lines, item, ...typed));
  const priceRemark =
    agreedPrice === undefined
      ? unitPrice !== item.price && `Price was ${money(unitPrice, currency)}`
      : `A new quantity costs ${money(item.price, currency)}`;

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <View style={[styles.words, { flexBasis }]}>
          <Text variant="cardTitle">{item.name}</Text>
          <Text variant="meta">
            {earlierQuantity ? `${price} · ${unbroken(`${earlierLabel} ${earlierQuantity}`)}` : price}
          </Text>
          {priceRemark ? (
            <Text variant="meta" color="notice">
              {priceRemark}
            </Text>
          ) : null}
        </View>
        <Stepper
          ref={stepper}
          name={item.name}
          value={quantity}
          mistyped={problem ? { problem, text } : undefined}
          first={earlierQuantity}
          onChange={set}
          onActivate={(how) => onActivate(item.id, how)}
        />
      </View>
      {showsQuickAdd ? (
        <QuickAdd name={item.name} onStep={(by) => stepper.current?.step(by)} style={styles.quickAdd} />
      ) : null}
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  words: { ...mainPart, paddingTop: 3 },
  quickAdd: { marginTop: -space.xs, marginBottom: space.xs },
});
