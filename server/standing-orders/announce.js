export const announceChange = (tx, { id, retailerUid, distributorUid }) =>
  tx.emit([retailerUid, distributorUid], 'standing-order', { id });
