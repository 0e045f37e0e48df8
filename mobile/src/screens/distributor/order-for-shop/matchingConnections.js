import { matchingShops } from './matchingShops';

const asShop = (connection) => ({
  name: connection.retailerName,
  area: connection.retailerArea,
  phone: connection.retailerPhone,
  connection,
});

/** As `matchingShops`, for Connections. */
export const matchingConnections = (connections, search) =>
  matchingShops(connections.map(asShop), search).map(({ connection }) => connection);
