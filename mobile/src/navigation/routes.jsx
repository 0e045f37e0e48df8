// Every screen of the app. The navigators, the addresses and `useOpen` are all made from this table.
import { RoleSetupScreen } from '@/screens/auth/RoleSetupScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { HistoryScreen } from '@/screens/common/history/HistoryScreen';
import { OrderDetailScreen } from '@/screens/common/order-detail/OrderDetailScreen';
import { OrderFormScreen } from '@/screens/common/order-form/OrderFormScreen';
import { BusinessDetailsScreen } from '@/screens/common/profile/BusinessDetailsScreen';
import { ChangePasswordScreen } from '@/screens/common/profile/ChangePasswordScreen';
import { ProfileScreen } from '@/screens/common/profile/ProfileScreen';
import { VerifyEmailScreen, VerifyPhoneScreen } from '@/screens/common/profile/VerifyScreens';
import { NewStandingOrderScreen } from '@/screens/common/standing-form/NewStandingOrderScreen';
import { StandingOrderFormScreen } from '@/screens/common/standing-form/StandingOrderFormScreen';
import { StandingOrderScreen } from '@/screens/common/standing-page/StandingOrderScreen';
import { AdjustOrderScreen } from '@/screens/distributor/adjust/AdjustOrderScreen';
import { ShortageScreen } from '@/screens/distributor/adjust/ShortageScreen';
import { TakeOffItemScreen } from '@/screens/distributor/adjust/TakeOffItemScreen';
import { DashboardScreen } from '@/screens/distributor/dashboard/DashboardScreen';
import { OrderingHoursScreen } from '@/screens/distributor/hours/OrderingHoursScreen';
import { ItemFormScreen } from '@/screens/distributor/items/ItemFormScreen';
import { ItemsScreen } from '@/screens/distributor/items/ItemsScreen';
import { AddShopScreen } from '@/screens/distributor/listed-shops/AddShopScreen';
import { EditShopScreen } from '@/screens/distributor/listed-shops/EditShopScreen';
import { PasteShopsScreen } from '@/screens/distributor/listed-shops/PasteShopsScreen';
import { OrderForShopScreen } from '@/screens/distributor/order-for-shop/OrderForShopScreen';
import { UnsentOrdersScreen } from '@/screens/distributor/order-for-shop/UnsentOrdersScreen';
import { DayOrdersScreen } from '@/screens/distributor/orders/DayOrdersScreen';
import { InviteScreen } from '@/screens/distributor/retailers/InviteScreen';
import { RetailerListScreen } from '@/screens/distributor/retailers/RetailerListScreen';
import { RetailerScreen } from '@/screens/distributor/retailers/RetailerScreen';
import { DistributorListScreen } from '@/screens/retailer/distributors/DistributorListScreen';
import { DistributorScreen } from '@/screens/retailer/distributors/DistributorScreen';
import { HolidayScreen } from '@/screens/retailer/holidays/HolidayScreen';
import { ReminderToggle } from '@/screens/retailer/orders/ReminderToggle';
import { ShopOrdersScreen } from '@/screens/retailer/orders/ShopOrdersScreen';

/**
 * @typedef {object} Route
 * @property {string} name What `open(name, params)` takes. No two of a role's routes share one.
 * @property {string} [path] The screen's address under /app/. Each `:name` is a param.
 * @property {Function} [component] The screen.
 * @property {{ title: string, icon: string, lazy?: boolean }} [tab] Makes it a tab. Others cover the tab bar.
 * @property {Route[]} [stack] For a tab, in place of `component` and `path`: its screens, first screen first.
 */

const ShopProfileScreen = () => <ProfileScreen notificationRows={<ReminderToggle />} />;

const STANDING_ORDER = {
  name: 'StandingOrder',
  path: 'standing-orders/:standingOrderId',
  component: StandingOrderScreen,
};

const BOTH_ROLES = [
  {
    name: 'StandingOrderForm',
    path: 'standing-orders/:standingOrderId/edit',
    component: StandingOrderFormScreen,
  },
  { name: 'OrderDetail', path: 'orders/:orderId', component: OrderDetailScreen },
  { name: 'BusinessDetails', path: 'profile/business', component: BusinessDetailsScreen },
  { name: 'ChangePassword', path: 'profile/password', component: ChangePasswordScreen },
  { name: 'VerifyEmail', path: 'profile/email', component: VerifyEmailScreen },
  { name: 'VerifyPhone', path: 'profile/phone', component: VerifyPhoneScreen },
];

/** @type {Record<'signedOut' | 'retailer' | 'distributor', Route[]>} */
export const ROUTES = {
  signedOut: [
    { name: 'SignIn', path: 'sign-in', component: SignInScreen },
    { name: 'RoleSetup', path: 'setup', component: RoleSetupScreen },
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
        { name: 'DistributorList', path: 'distributors', component: DistributorListScreen },
        { name: 'Distributor', path: 'distributors/:distributorUid', component: DistributorScreen },
        STANDING_ORDER,
      ],
    },
    { name: 'History', path: 'history', component: HistoryScreen, tab: { title: 'History', icon: 'time' } },
    {
      name: 'Profile',
      path: 'profile',
      component: ShopProfileScreen,
      tab: { title: 'Profile', icon: 'person' },
    },
    { name: 'OrderForm', path: 'order-form', component: OrderFormScreen },
    {
      name: 'NewStandingOrder',
      path: 'new-standing-order/:distributorUid',
      component: NewStandingOrderScreen,
    },
    { name: 'Holiday', path: 'holiday', component: HolidayScreen },
    ...BOTH_ROLES,
  ],

  distributor: [
    {
      name: 'Dashboard',
      path: 'dashboard',
      component: DashboardScreen,
      tab: { title: 'Dashboard', icon: 'grid' },
    },
    { name: 'Orders', path: 'orders', component: DayOrdersScreen, tab: { title: 'Orders', icon: 'receipt' } },
    {
      name: 'Retailers',
      tab: { title: 'Retailers', icon: 'storefront' },
      stack: [
        { name: 'RetailerList', path: 'retailers', component: RetailerListScreen },
        { name: 'Retailer', path: 'retailers/:connectionId', component: RetailerScreen },
        STANDING_ORDER,
      ],
    },
    { name: 'Items', path: 'items', component: ItemsScreen, tab: { title: 'Items', icon: 'cube' } },
    { name: 'Profile', path: 'profile', component: ProfileScreen, tab: { title: 'Profile', icon: 'person' } },
    { name: 'History', path: 'history', component: HistoryScreen },
    { name: 'AdjustOrder', path: 'orders/:orderId/adjust', component: AdjustOrderScreen },
    { name: 'Shortage', path: 'shortage/:date/:slot/:itemId', component: ShortageScreen },
    { name: 'TakeOffItem', path: 'items/:itemId/orders', component: TakeOffItemScreen },
    { name: 'AddShop', path: 'add-shop', component: AddShopScreen },
    { name: 'PasteShops', path: 'paste-shops', component: PasteShopsScreen },
    { name: 'EditShop', path: 'retailers/:connectionId/edit', component: EditShopScreen },
    { name: 'Invite', path: 'invite', component: InviteScreen },
    { name: 'ItemForm', path: 'item-form', component: ItemFormScreen },
    { name: 'NewStandingOrder', path: 'new-standing-order/:retailerUid', component: NewStandingOrderScreen },
    { name: 'OrderForm', path: 'order-form', component: OrderForShopScreen },
    { name: 'UnsentOrders', path: 'unsent-orders', component: UnsentOrdersScreen },
    { name: 'OrderingHours', path: 'profile/hours', component: OrderingHoursScreen },
    ...BOTH_ROLES,
  ],
};

export const tabsOf = (role) => ROUTES[role].filter((route) => route.tab);

export const screensOverTabsOf = (role) => ROUTES[role].filter((route) => !route.tab);
