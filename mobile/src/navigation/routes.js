const TABS = {
  retailer: ['Orders', 'History', 'Profile'],
  distributor: ['Dashboard', 'Orders', 'Items', 'Profile'],
};

// The tabs that are stacks, each with its first screen first.
const STACKS_IN_TABS = {
  Distributors: ['DistributorList', 'Distributor', 'StandingOrder'],
  Retailers: ['RetailerList', 'Retailer'],
};

/** The arguments of `navigate` that reach a screen from anywhere, however deep it is nested. */
export function pathTo(role, screen, params) {
  const throughTabs = (tab, tabParams) => ['Tabs', { screen: tab, params: tabParams }, { pop: true }];
  if (TABS[role].includes(screen)) return throughTabs(screen, params);

  const tab = Object.keys(STACKS_IN_TABS).find((name) => STACKS_IN_TABS[name].includes(screen));
  if (!tab) return [screen, params];
  // `initial: false` keeps the tab's list underneath, so that Back has somewhere to go.
  return throughTabs(tab, { screen, params, pop: true, initial: screen === STACKS_IN_TABS[tab][0] });
}

/** The screen and params that a push's or notice's target opens. */
export function screenForTarget(role, { type, id }) {
  const isShop = role === 'retailer';
  if (type === 'order') return ['OrderDetail', { orderId: id }];
  if (type === 'connection') return isShop ? ['DistributorList'] : ['RetailerList', { connectionId: id }];
  if (type === 'standing-order' && isShop) return ['StandingOrder', { standingOrderId: id }];
  return ['Orders', type === 'day' && !isShop ? { date: id } : undefined];
}
