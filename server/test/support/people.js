import { clientFor, ok } from './client.js';

export const PASSWORD = 'fresh milk daily';

let peopleMade = 0;

/** A client with the User's fields on it, made through the API. */
export async function signUp(url, role, profile = {}) {
  peopleMade += 1;
  const number = peopleMade;
  const { email = `${role}${number}@example.com`, ...details } = profile;
  const { token } = await ok(clientFor(url).post('/auth/register', { email, password: PASSWORD }));
  const client = clientFor(url, token);
  const defaults = { businessName: `${role} ${number}`, phone: `+91${9810000000 + number}` };
  return { ...client, ...(await ok(client.put('/me', { role, ...defaults, ...details }))) };
}

export async function connect(shop, dairy) {
  const { id } = await ok(shop.post('/connections', { distributorUid: dairy.uid }));
  return ok(dairy.patch(`/connections/${id}`, { status: 'accepted' }));
}

/** The Connection of a shop without an account, newly listed by the dairy. */
export const listShop = (dairy, details) =>
  ok(dairy.post('/shops', { businessName: 'Joshi Tea Stall', ...details }));

/** A dairy with three items, and a shop connected to it. */
export async function tradingPair(url, { dairy: dairyProfile, shop: shopProfile } = {}) {
  const dairy = await signUp(url, 'distributor', { businessName: 'Sahyadri Dairy', ...dairyProfile });
  const shop = await signUp(url, 'retailer', { businessName: 'Asha Stores', ...shopProfile });
  const addItem = (name, unit, price) => ok(dairy.post('/items', { name, unit, price }));
  return {
    dairy,
    shop,
    connection: await connect(shop, dairy),
    toned: await addItem('Toned milk', 'L', 5600),
    fullCream: await addItem('Full cream', 'L', 6800),
    curd: await addItem('Curd 400 g', 'ml-pack', 3500),
  };
}
