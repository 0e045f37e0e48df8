import { createURL } from 'expo-linking';

const TAB_SCREENS = {
  Dashboard: 'dashboard',
  Orders: 'orders',
  Items: 'items',
  Profile: 'profile',
};

const INNER_SCREENS = {
  OrderDetail: 'orders/:orderId',
  BusinessDetails: 'profile/business',
  ChangePassword: 'profile/password',
  VerifyPhone: 'profile/phone',
};

const SCREENS = {
  retailer: {
    ...INNER_SCREENS,
    OrderForm: 'order-form',
    StandingOrderForm: 'standing-orders/:standingOrderId/edit',
    Tabs: {
      screens: {
        Orders: TAB_SCREENS.Orders,
        History: 'history',
        Profile: TAB_SCREENS.Profile,
        Distributors: {
          initialRouteName: 'DistributorList',
          screens: {
            DistributorList: 'distributors',
            Distributor: 'distributors/:distributorUid',
            StandingOrder: 'standing-orders/:standingOrderId',
          },
        },
      },
    },
  },
  distributor: {
    ...INNER_SCREENS,
    History: 'history',
    Invite: 'invite',
    ItemForm: 'item-form',
    OrderingHours: 'profile/hours',
    Tabs: {
      screens: {
        ...TAB_SCREENS,
        Retailers: {
          initialRouteName: 'RetailerList',
          screens: { RetailerList: 'retailers', Retailer: 'retailers/:connectionId' },
        },
      },
    },
  },
};

/** The addresses of a role's screens, in the browser and under the app's own scheme. */
export const linkingFor = (role) => ({
  prefixes: [createURL('/', { scheme: 'milkorders' })],
  config: role
    ? { path: 'app', initialRouteName: 'Tabs', screens: SCREENS[role] }
    : { path: 'app', screens: { SignIn: 'sign-in', RoleSetup: 'setup' } },
});
