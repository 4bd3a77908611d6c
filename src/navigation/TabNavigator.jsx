import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components/layout/TabBar';
import { ROUTES } from '../config/routes';
import { FavouritesScreen } from '../screens/Favourites/FavouritesScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { NearbyScreen } from '../screens/Nearby/NearbyScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';

const Tab = createBottomTabNavigator();

const ICON_BY_ROUTE = {
  [ROUTES.MAP]: 'map',
  [ROUTES.NEARBY]: 'list',
  [ROUTES.FAVOURITES]: 'star',
  [ROUTES.SETTINGS]: 'settings',
};

export function TabNavigator() {
  const { t } = useTranslation();

  function renderTabBar({ state, navigation }) {
    const tabs = state.routes.map(({ key, name }) => ({
      key,
      label: t(`tabs.${name}`),
      icon: ICON_BY_ROUTE[name],
      onPress() {
        // A focused list listens for this event to scroll to its top.
        navigation.emit({
          type: 'tabPress',
          target: key,
          canPreventDefault: true,
        });
        navigation.navigate(name);
      },
    }));
    return <TabBar tabs={tabs} activeIndex={state.index} />;
  }

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name={ROUTES.MAP} component={MapScreen} />
      <Tab.Screen name={ROUTES.NEARBY} component={NearbyScreen} />
      <Tab.Screen name={ROUTES.FAVOURITES} component={FavouritesScreen} />
      <Tab.Screen name={ROUTES.SETTINGS} component={SettingsScreen} />
    </Tab.Navigator>
  );
}
