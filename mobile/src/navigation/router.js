import { tabsOf } from './routes';

/** The arguments of `navigate` that reach a screen from anywhere, however deep it is nested. */
function pathTo(role, screen, params) {
  const tab = tabsOf(role).find((route) => (route.stack ?? [route]).some(({ name }) => name === screen));
  if (!tab) return [screen, params];

  // `initial: false` keeps the tab's list underneath, so that Back has somewhere to go.
  const tabParams = tab.stack ? { screen, params, pop: true, initial: screen === tab.stack[0].name } : params;
  return ['Tabs', { screen: tab.name, params: tabParams }, { pop: true }];
}

/** The screen and params that a push's or notice's target opens. An unknown or missing target opens Orders. */
function screenForTarget(role, target) {
  const { type, id } = target ?? {};
  const isShop = role === 'retailer';
  if (type === 'order') return ['OrderDetail', { orderId: id }];
  if (type === 'profile') return ['Profile'];
  if (type === 'connection') return isShop ? ['DistributorList'] : ['RetailerList', { connectionId: id }];
  if (type === 'standing-order') return ['StandingOrder', { standingOrderId: id }];
  return ['Orders', type === 'day' && !isShop ? { date: id } : undefined];
}

/** The value of `RouterContext`. */
export const router = { pathTo, screenForTarget };
