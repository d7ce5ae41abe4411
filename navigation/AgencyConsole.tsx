import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Network from 'lucide-react-native/icons/network';
import Palette from 'lucide-react-native/icons/palette';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Dock } from '../components/layout/Dock';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { AgencyUsersScreen } from '../screens/agency/AgencyUsersScreen';
import { ClientShopsScreen } from '../screens/agency/ClientShopsScreen';
import { SkinScreen } from '../screens/agency/SkinScreen';
import { SubAgenciesScreen } from '../screens/agency/SubAgenciesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import type { ConsoleParams, ConsoleTabParams } from './consoleParams';

const Stack = createNativeStackNavigator<ConsoleParams>();
const Tabs = createBottomTabNavigator<ConsoleTabParams>();

const tabs = [
  { name: 'Shops', icon: Store, component: ClientShopsScreen },
  { name: 'SubAgencies', icon: Network, component: SubAgenciesScreen },
  { name: 'Users', icon: Users, component: AgencyUsersScreen },
  { name: 'Skin', icon: Palette, component: SkinScreen },
] as const;

export function AgencyConsole() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Console" component={ConsoleTabs} />
      <Stack.Screen name="Staff" component={StaffScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}

function ConsoleTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <ConsoleDock {...props} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

function ConsoleDock({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  if (useKeyboardShown()) return null;
  return (
    <Dock
      tabs={tabs.map(({ name, icon }, place) => ({
        icon,
        label: t(`agency.tabs.${name}`),
        selected: place === state.index,
        onPress: () => navigation.navigate(name),
      }))}
    />
  );
}
