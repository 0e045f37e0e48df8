// Every screen of the app. The navigators, the addresses and `useOpen` are all made from this table.
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { ShopOrdersScreen } from '@/screens/retailer/orders/ShopOrdersScreen';
import { laterPart, laterScreen } from './later';

/**
 * @typedef {object} Route
 * @property {string} name What `open(name, params)` takes. No two of a role's routes share one.
 * @property {string} [path] The screen's address under /app/. Each `:name` is a param.
 * @property {Function} [component] The screen. Only what a first visit shows is imported here.
 * @property {{ title: string, icon: string, lazy?: boolean }} [tab] Makes it a tab. Others cover the tab bar.
 * @property {Route[]} [stack] For a tab, in place of `component` and `path`: its screens, first screen first.
 */

const SIGN_IN_PARTS = {
  PhoneSignIn: laterPart('PhoneSignIn'),
  ForgottenPassword: laterPart('ForgottenPassword'),
  LinkReminder: laterPart('LinkReminder'),
};
const SignInWithParts = () => <SignInScreen parts={SIGN_IN_PARTS} />;

const ProfileScreen = laterScreen('ProfileScreen');
const ReminderToggle = laterPart('ReminderToggle');
const ShopProfileScreen = () => <ProfileScreen notificationRows={<ReminderToggle />} />;

const STANDING_ORDER = {
  name: 'StandingOrder',
  path: 'standing-orders/:standingOrderId',
  component: laterScreen('StandingOrderScreen'),
};

const BOTH_ROLES = [
  {
    name: 'StandingOrderForm',
    path: 'standing-orders/:standingOrderId/edit',
    component: laterScreen('StandingOrderFormScreen'),
  },
  { name: 'OrderDetail', path: 'orders/:orderId', component: laterScreen('OrderDetailScreen') },
  { name: 'BusinessDetails', path: 'profile/business', component: laterScreen('BusinessDetailsScreen') },
  { name: 'ChangePassword', path: 'profile/password', component: laterScreen('ChangePasswordScreen') },
  { name: 'VerifyEmail', path: 'profile/email', component: laterScreen('VerifyEmailScreen') },
  { name: 'VerifyPhone', path: 'profile/phone', component: laterScreen('VerifyPhoneScreen') },
];

/** @type {Record<'signedOut' | 'retailer' | 'distributor', Route[]>} */
export const ROUTES = {
  signedOut: [
    { name: 'SignIn', path: 'sign-in', component: SignInWithParts },
    { name: 'RoleSetup', path: 'setup', component: laterScreen('RoleSetupScreen') },
  ],

  retailer: [
    {
      name: 'Orders',
      path: 'orders',
      component: ShopOrdersScreen,
      // Mounted from the start, because it fetches all that ordering needs without a signal.
      tab: { title: 'Orders', icon: 'receipt', lazy: false },
    },
    {
      name: 'Distributors',
      tab: { title: 'Distributors', icon: 'business' },
      stack: [
        { name: 'DistributorList', path: 'distributors', component: laterScreen('DistributorListScreen') },
        {
          name: 'Distributor',
          path: 'distributors/:distributorUid',
          component: laterScreen('DistributorScreen'),
        },
        STANDING_ORDER,
      ],
    },
    {
      name: 'History',
      path: 'history',
      component: laterScreen('HistoryScreen'),
      tab: { title: 'History', icon: 'time' },
    },
    {
      name: 'Profile',
      path: 'profile',
      component: ShopProfileScreen,
      tab: { title: 'Profile', icon: 'person' },
    },
    { name: 'OrderForm', path: 'order-form', component: laterScreen('OrderFormScreen') },
    {
      name: 'NewStandingOrder',
      path: 'new-standing-order/:distributorUid',
      component: laterScreen('NewStandingOrderScreen'),
    },
    { name: 'Holiday', path: 'holiday', component: laterScreen('HolidayScreen') },
    ...BOTH_ROLES,
  ],

  distributor: [
    {
      name: 'Dashboard',
      path: 'dashboard',
      component: laterScreen('DashboardScreen'),
      tab: { title: 'Dashboard', icon: 'grid' },
    },
    {
      name: 'Orders',
      path: 'orders',
      component: laterScreen('DayOrdersScreen'),
      tab: { title: 'Orders', icon: 'receipt' },
    },
    {
      name: 'Retailers',
      tab: { title: 'Retailers', icon: 'storefront' },
      stack: [
        { name: 'RetailerList', path: 'retailers', component: laterScreen('RetailerListScreen') },
        { name: 'Retailer', path: 'retailers/:connectionId', component: laterScreen('RetailerScreen') },
        STANDING_ORDER,
      ],
    },
    {
      name: 'Items',
      path: 'items',
      component: laterScreen('ItemsScreen'),
      tab: { title: 'Items', icon: 'cube' },
    },
    { name: 'Profile', path: 'profile', component: ProfileScreen, tab: { title: 'Profile', icon: 'person' } },
    { name: 'History', path: 'history', component: laterScreen('HistoryScreen') },
    { name: 'AdjustOrder', path: 'orders/:orderId/adjust', component: laterScreen('AdjustOrderScreen') },
    { name: 'Shortage', path: 'shortage/:date/:slot/:itemId', component: laterScreen('ShortageScreen') },
    { name: 'RoundSheet', path: 'round-sheet/:date/:slot', component: laterScreen('RoundSheetScreen') },
    { name: 'Rounds', path: 'rounds', component: laterScreen('RoundsScreen') },
    { name: 'Round', path: 'round', component: laterScreen('RoundScreen') },
    { name: 'TakeOffItem', path: 'items/:itemId/orders', component: laterScreen('TakeOffItemScreen') },
    { name: 'AddShop', path: 'add-shop', component: laterScreen('AddShopScreen') },
    { name: 'PasteShops', path: 'paste-shops', component: laterScreen('PasteShopsScreen') },
    { name: 'EditShop', path: 'retailers/:connectionId/edit', component: laterScreen('EditShopScreen') },
    { name: 'Invite', path: 'invite', component: laterScreen('InviteScreen') },
    { name: 'ItemForm', path: 'item-form', component: laterScreen('ItemFormScreen') },
    {
      name: 'NewStandingOrder',
      path: 'new-standing-order/:retailerUid',
      component: laterScreen('NewStandingOrderScreen'),
    },
    { name: 'OrderForm', path: 'order-form', component: laterScreen('OrderForShopScreen') },
    { name: 'UnsentOrders', path: 'unsent-orders', component: laterScreen('UnsentOrdersScreen') },
    { name: 'OrderingHours', path: 'profile/hours', component: laterScreen('OrderingHoursScreen') },
    ...BOTH_ROLES,
  ],
};

export const tabsOf = (role) => ROUTES[role].filter((route) => route.tab);

export const screensOverTabsOf = (role) => ROUTES[role].filter((route) => !route.tab);
