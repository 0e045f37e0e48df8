import { View } from 'react-native';
import { Text } from '@/components/base/Text';
import { lineKey } from '@rules/order-changes';
import { amountLabel } from '@rules/order-lines';
import { FigureLine } from './FigureLine';
import { changeFigure } from './orderWords';

export function noteSentence({ from, to }) {
  if (!from) return `Note added: “${to}”`;
  return to ? `Note changed from “${from}” to “${to}”` : `Note removed: “${from}”`;
}

/** Every quantity of a change, and the order's note, before and after. `change` is an OrderChange or a NetChange. */
export function ChangeLines({ change: { lines, orderNote } }) {
  return (
    <View>
      {lines.map((line) =>
        line.from === line.to ? (
          <FigureLine
            key={lineKey(line)}
            name={line.name}
            remark={`now wants ${line.wanted}`}
            figure={amountLabel(line.to, line.unit)}
          />
        ) : (
          <FigureLine key={lineKey(line)} name={line.name} figure={changeFigure(line)} />
        ),
      )}
      {orderNote ? <Text variant="meta">{noteSentence(orderNote)}</Text> : null}
    </View>
  );
}

/** The lines that `farAboveRanges` gives. */
export const LargeLines = ({ lines }) => (
  <View>
    {lines.map((line) => (
      <FigureLine
        key={lineKey(line)}
        name={line.name}
        remark={`usually ${line.usual}`}
        figure={amountLabel(line.quantity, line.unit)}
      />
    ))}
  </View>
);
