import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { BillsScreen } from '../screens/billing/BillsScreen';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MenuScreen } from '../screens/home/MenuScreen';
import { InventoryScreen } from '../screens/inventory/InventoryScreen';
import { AppTabBar } from '../widgets';

import { RouteName } from './routeNames';

const BottomTabs = createBottomTabNavigator();

const renderTabBar = props => <AppTabBar {...props} />;

export const StoreTabs = () => {
  const { t } = useTranslation('shell');
  const tabs = [
    [RouteName.HOME, HomeScreen, t('tabs.home'), 'home-variant-outline'],
    [RouteName.BILLS, BillsScreen, t('tabs.bills'), 'receipt-text-outline'],
    [RouteName.INVENTORY, InventoryScreen, t('tabs.inventory'), 'pill'],
    [RouteName.CUSTOMERS, CustomersScreen, t('tabs.customers'), 'account-group-outline'],
    [RouteName.MENU, MenuScreen, t('tabs.menu'), 'menu'],
  ];
  return (
    <BottomTabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {tabs.map(([name, component, title, iconName]) => (
        <BottomTabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ title, iconName }}
        />
      ))}
    </BottomTabs.Navigator>
  );
};
