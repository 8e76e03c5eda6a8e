import Ionicons from '@expo/vector-icons/Ionicons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, Fonts } from '../constants/theme';
import { CompositionsScreen } from '../screens/compositions/CompositionsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { SalesScreen } from '../screens/sales/SalesScreen';
import { StockScreen } from '../screens/stock/StockScreen';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;

/** From a screen above the tabs, open one with `navigation.popTo('Tabs', { screen: name })`. */
export const TABS = [
  { name: 'Home', component: DashboardScreen, icon: 'home' },
  { name: 'Compositions', component: CompositionsScreen, icon: 'flower' },
  { name: 'Sales', component: SalesScreen, icon: 'pricetag' },
  { name: 'Stock', component: StockScreen, icon: 'leaf' },
  { name: 'More', component: MoreScreen, icon: 'ellipsis-horizontal-circle' },
];

export function TabNavigator() {
  const { t } = useTranslation('more');
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: Colors.primary,
        tabBarInactiveTintColor: Colors.textMuted,
        // Five labels fill the bar at their normal size.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ focused, color }) => (
              <Ionicons name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // "Compositions" needs the tab's padding to fit at 360 points.
  label: {
    fontFamily: Fonts.semibold,
    fontWeight: 'normal',
    fontSize: 10,
    lineHeight: 14,
    marginHorizontal: -5,
    maxWidth: 80,
  },
});
