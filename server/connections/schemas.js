import { CONNECTION_STATUSES } from '../../rules/connection-status.js';
import { boolean, integer, nullable, object, oneOf, string } from '../http/schemas.js';
import { orderSchema } from '../orders/schemas.js';

export const connectionStatus = oneOf(CONNECTION_STATUSES);

const fields = {
  id: string,
  retailerUid: string,
  distributorUid: string,
  status: connectionStatus,
  requestedAt: string,
  decidedAt: nullable(string),
  retailerName: string,
  retailerArea: nullable(string),
  retailerPhone: nullable(string),
  distributorName: string,
  distributorArea: nullable(string),
  distributorPhone: nullable(string),
  distributorDeleted: boolean,
  currency: string,
};

export const connectionSchema = object(fields, { hasOrdered: boolean });

export const connectionDetailSchema = object({
  ...fields,
  orderCount: integer,
  lastOrder: nullable(orderSchema),
  pendingOrders: integer,
  runningStandingOrders: integer,
});

export const matchSchema = object({
  uid: string,
  businessName: string,
  area: nullable(string),
  key: { ...nullable(string), description: 'What was searched for. For an invite, the phone once connected' },
  verified: boolean,
  connection: nullable(connectionSchema),
});
