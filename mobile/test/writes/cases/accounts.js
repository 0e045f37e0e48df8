import { ok } from '../../../../server/test/support/client';
import { PASSWORD } from '../../../../server/test/support/people';
import { count } from '../world';

const opens = async (anyone, credentials) =>
  Number((await anyone.post('/auth/login', credentials)).status === 200);

async function askForCode({ anyone, shop: { phone }, textsTo }) {
  await ok(anyone.post('/auth/sms/request', { phone }));
  return { phone, code: textsTo(phone)[0].code };
}

async function askForMail({ anyone, shop: { email }, mailsTo }) {
  await ok(anyone.post('/auth/email/request', { email }));
  return { email, code: mailsTo(email)[0].code };
}

export const cases = {
  register({ anyone, shop }) {
    const arg = { email: `new.${shop.email}`, password: PASSWORD };
    return { arg, effects: () => opens(anyone, arg) };
  },
  logIn: ({ shop }) => ({ arg: { email: shop.email, password: PASSWORD } }),
  requestCode: ({ shop: { phone }, textsTo }) => ({ arg: { phone }, effects: () => textsTo(phone).length }),
  'requestCode, by mail': ({ shop: { email }, mailsTo }) => ({
    arg: { email },
    effects: () => mailsTo(email).length,
  }),
  resetPassword: async (world) => ({
    arg: { ...(await askForMail(world)), password: 'another good one' },
    effects: () => opens(world.anyone, { email: world.shop.email, password: 'another good one' }),
  }),
  signInByCode: async (world) => ({ arg: await askForCode(world) }),
  signInByGoogle: ({ newGoogleToken }) => ({ arg: { idToken: newGoogleToken() } }),
  'verifyContact, an email': async (world) => ({
    by: world.shop,
    arg: await askForMail(world),
    effects: () => count(world.shop, '/me', { emailVerified: true }),
  }),
  'verifyContact, a phone': async (world) => ({
    by: world.shop,
    arg: await askForCode(world),
    effects: () => count(world.shop, '/me', { phoneVerified: true }),
  }),
  changePassword: ({ anyone, shop }) => ({
    by: shop,
    arg: { current: PASSWORD, password: 'another good one' },
    effects: () => opens(anyone, { email: shop.email, password: 'another good one' }),
  }),
  saveProfile: ({ shop }) => ({
    by: shop,
    arg: { role: 'retailer', businessName: 'Asha Mart', phone: shop.phone },
    effects: () => count(shop, '/me', { businessName: 'Asha Mart' }),
  }),
  deleteAccount: ({ dairy, shop }) => ({
    by: shop,
    effects: () => count(dairy, '/connections', { retailerName: 'Deleted account' }),
  }),
};
