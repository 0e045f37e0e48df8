import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();
export const Tabs = createBottomTabNavigator();

/** Every screen draws its own header. */
export const NO_HEADER = { headerShown: false };
