import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { renderScreenLayout } from './ScreenStoreProvider';
import { TabBar } from './TabBar';
import { TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {TAB_ROUTES.map(({ name, component, icon }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ icon }} />
      ))}
    </Tab.Navigator>
  );
}
