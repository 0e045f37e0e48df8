import { CONNECTION_STATUSES } from '../../rules/connection-status.js';
import { arrayOf, boolean, integer, nullable, object, oneOf, string } from '../http/schemas.js';

export const connectionStatus = oneOf(CONNECTION_STATUSES);

export const placeFields = {
  round: { ...nullable(string), description: 'Shown to the distributor only' },
  stop: { ...nullable(integer), description: 'Shown to the distributor only' },
};

/** A Connection for a reply. No schema names `place`, so a round reaches nobody unless it passes through here. */
export const seenBy = ({ role }, { place, ...connection }) =>
  role === 'distributor' ? { ...connection, ...place } : connection;

export const connectionFields = {
  id: string,
  retailerUid: string,
  distributorUid: string,
  status: connectionStatus,
  requestedAt: string,
  decidedAt: nullable(string),
  withdrawn: { ...boolean, description: 'It is disconnected because the shop took its request back' },
  listed: { ...boolean, description: 'The shop has no account, and the distributor keeps its orders' },
  retailerName: string,
  retailerArea: nullable(string),
  retailerPhone: nullable(string),
  distributorName: string,
  distributorArea: nullable(string),
  distributorPhone: nullable(string),
  distributorDeleted: boolean,
  currency: string,
};

const listedMatch = {
  ...nullable(object({ id: string, businessName: string, by: oneOf(['phone', 'name']) })),
  description: "In a distributor's list, on a waiting request: the listed shop that it may be",
};

const joinedFrom = {
  ...arrayOf(string),
  description: "In a distributor's list: the uids that this shop had as a listed one",
};

export const connectionSchema = object(connectionFields, {
  ...placeFields,
  hasOrdered: boolean,
  listedMatch,
  joinedFrom,
});

export const matchSchema = object({
  uid: string,
  businessName: string,
  area: nullable(string),
  key: { ...nullable(string), description: 'What was searched for. For an invite, the phone once connected' },
  verified: boolean,
  connection: nullable(connectionSchema),
});
