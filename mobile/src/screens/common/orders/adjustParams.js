// Params travel in a browser's address, so lines are written as "itemId:quantity,itemId:quantity".
import { readQuantity } from '@rules/order-lines';

/** The params of the AdjustOrder screen. `lines` and `note` are what has been typed for that order already. */
export const adjustParams = (orderId, lines = [], note) => ({
  orderId,
  lines: lines.map(({ itemId, quantity }) => `${itemId}:${quantity}`).join() || undefined,
  note: note || undefined,
});

/** The `{ itemId, quantity }` lines in those params. */
export const linesInParams = ({ lines = '' }) =>
  lines.split(',').flatMap((pair) => {
    const [itemId, text] = pair.split(':');
    const quantity = text ? readQuantity(text).value : undefined;
    return quantity === undefined ? [] : [{ itemId, quantity }];
  });
