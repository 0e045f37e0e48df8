// Params travel in a browser's address, so lines are written as "itemId:quantity,itemId:quantity".

/** The params of the AdjustOrder screen. `lines` and `note` are what has been typed for that order already. */
export const adjustParams = (orderId, lines = [], note) => ({
  orderId,
  lines: lines.map(({ itemId, quantity }) => `${itemId}:${quantity}`).join() || undefined,
  note: note || undefined,
});
