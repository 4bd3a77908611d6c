import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { ROUTES } from '../config/routes';
import { AreaSearchScreen } from '../screens/AreaSearch/AreaSearchScreen';
import { ReportScreen } from '../screens/Report/ReportScreen';
import { DataNoticeScreen } from '../screens/Settings/DataNoticeScreen';
import { DataSourcesScreen } from '../screens/Settings/DataSourcesScreen';
import { SpotDetailScreen } from '../screens/SpotDetail/SpotDetailScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function StackNavigator() {
  const { dark, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors],
  );
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={ROUTES.TABS} component={TabNavigator} />
        <Stack.Screen name={ROUTES.AREA_SEARCH} component={AreaSearchScreen} />
        <Stack.Screen name={ROUTES.SPOT_DETAIL} component={SpotDetailScreen} />
        <Stack.Screen name={ROUTES.REPORT} component={ReportScreen} />
        <Stack.Screen name={ROUTES.DATA_NOTICE} component={DataNoticeScreen} />
        <Stack.Screen
          name={ROUTES.DATA_SOURCES}
          component={DataSourcesScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
