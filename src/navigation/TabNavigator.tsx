import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppIcon, type IconName} from '../components/shared';
import {AccountScreen} from '../screens/account/AccountScreen';
import {CollectionScreen} from '../screens/collection/CollectionScreen';
import {ScanScreen} from '../screens/scan/ScanScreen';
import {TYPOGRAPHY, useAppTheme} from '../theme';
import type {TabRoutes} from './routes';

/** The default height of 49 is made for a 10-point label. */
const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(
  label: string,
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({focused}) =>
      focused ? (
        <AppIcon name={focusedIcon} color="primary" />
      ) : (
        <AppIcon name={icon} />
      ),
  };
}

export function TabNavigator(): ReactElement {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelStyle: TYPOGRAPHY.label,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      }}>
      <Tab.Screen
        name="Scan"
        component={ScanScreen}
        options={createTabOptions('Scan', 'camera', 'camera-outline')}
      />
      <Tab.Screen
        name="Collection"
        component={CollectionScreen}
        options={createTabOptions('Collection', 'cards', 'cards-outline')}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions(
          'Account',
          'account-circle',
          'account-circle-outline',
        )}
      />
    </Tab.Navigator>
  );
}
