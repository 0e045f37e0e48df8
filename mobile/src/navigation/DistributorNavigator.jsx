import { TabBar } from '@/components/TabBar';
import { HistoryScreen } from '@/screens/common/history/HistoryScreen';
import { ProfileScreen } from '@/screens/common/profile/ProfileScreen';
import { DashboardScreen } from '@/screens/distributor/dashboard/DashboardScreen';
import { OrderingHoursScreen } from '@/screens/distributor/hours/OrderingHoursScreen';
import { ItemFormScreen } from '@/screens/distributor/items/ItemFormScreen';
import { ItemsScreen } from '@/screens/distributor/items/ItemsScreen';
import { DayOrdersScreen } from '@/screens/distributor/orders/DayOrdersScreen';
import { InviteScreen } from '@/screens/distributor/retailers/InviteScreen';
import { RetailerListScreen } from '@/screens/distributor/retailers/RetailerListScreen';
import { RetailerScreen } from '@/screens/distributor/retailers/RetailerScreen';
import { useSummary } from '@/store/api/orders';
import { commonScreens } from './commonScreens';
import { NO_HEADER, Stack, Tabs } from './navigators';

function RetailersStack() {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="RetailerList" component={RetailerListScreen} />
      <Stack.Screen name="Retailer" component={RetailerScreen} />
    </Stack.Navigator>
  );
}

function DistributorTabs() {
  const { data: summary } = useSummary();
  const pending = summary?.openDays.reduce((sum, day) => sum + day.pending, 0);
  const tab = (title, icon, waiting) => ({ title, icon, tabBarBadge: waiting || undefined });

  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={(props) => <TabBar role="distributor" {...props} />}>
      <Tabs.Screen name="Dashboard" component={DashboardScreen} options={tab('Dashboard', 'grid')} />
      <Tabs.Screen name="Orders" component={DayOrdersScreen} options={tab('Orders', 'receipt', pending)} />
      <Tabs.Screen
        name="Retailers"
        component={RetailersStack}
        options={tab('Retailers', 'storefront', summary?.requests)}
      />
      <Tabs.Screen name="Items" component={ItemsScreen} options={tab('Items', 'cube')} />
      <Tabs.Screen name="Profile" component={ProfileScreen} options={tab('Profile', 'person')} />
    </Tabs.Navigator>
  );
}

export function DistributorNavigator() {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Tabs" component={DistributorTabs} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="ItemForm" component={ItemFormScreen} />
      <Stack.Screen name="OrderingHours" component={OrderingHoursScreen} />
      {commonScreens}
    </Stack.Navigator>
  );
}
