import { OrderDetailScreen } from '@/screens/common/order-detail/OrderDetailScreen';
import { BusinessDetailsScreen } from '@/screens/common/profile/BusinessDetailsScreen';
import { ChangePasswordScreen } from '@/screens/common/profile/ChangePasswordScreen';
import { VerifyPhoneScreen } from '@/screens/common/profile/VerifyPhoneScreen';
import { Stack } from './navigators';

export const commonScreens = (
  <>
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="VerifyPhone" component={VerifyPhoneScreen} />
  </>
);
