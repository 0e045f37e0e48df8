import { ROLES } from '../../rules/connection-status.js';
import { boolean, nullable, object, oneOf, string, text } from '../http/schemas.js';

export const userSchema = object({
  uid: string,
  role: oneOf(ROLES),
  businessName: string,
  email: nullable(string),
  emailVerified: boolean,
  formerEmail: {
    ...nullable(string),
    description: 'A typed email that another account proved. With your password it still opens this account',
  },
  phone: string,
  signInPhone: { ...nullable(string), description: 'The verified number whose SMS code opens this account' },
  area: nullable(string),
  timeZone: string,
  currency: string,
  notificationsOn: boolean,
  phoneVerified: boolean,
  foundByPhone: { ...boolean, description: 'Whether a search for the contact phone finds this distributor' },
  hasPassword: boolean,
  createdAt: string,
});

const signedIn = { token: string, user: nullable(userSchema) };

export const signedInSchema = object(signedIn);

export const signedInByCodeSchema = object({
  ...signedIn,
  listedByAccount: boolean,
  listedByEmailAccount: boolean,
  recoveredByEmail: boolean,
});

/** Text that a rule reads, and refuses with its own message. The bound only keeps that reading cheap. */
export const typed = { type: 'string', maxLength: 2000 };

export const profileBody = object(
  { role: oneOf(ROLES), businessName: text('businessName'), phone: typed },
  { area: nullable(text('area')), notificationsOn: boolean, timeZone: typed, currency: typed },
);
