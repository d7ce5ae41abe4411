import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import type { Permission } from '@shopbell/shared/api/shops';
import type { Glyph } from '../components/Icon';
import { Dock } from '../components/layout/Dock';
import { useShop } from '../contexts/ShopsContext';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { ShopStack } from './ShopStack';
import type { TabParams, TabRoot } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

const allTabs: { root: TabRoot; icon: Glyph; needs?: Permission }[] = [
  { root: 'Home', icon: House },
  { root: 'Reviews', icon: MessageSquareText, needs: 'reviews' },
  { root: 'Posts', icon: Megaphone, needs: 'posts' },
  { root: 'Analytics', icon: ChartColumn, needs: 'analytics' },
  { root: 'More', icon: Ellipsis },
];

function usePermittedTabs() {
  const { permissions } = useShop();
  return allTabs.filter(({ needs }) => !needs || permissions.includes(needs));
}

export function ShopTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <ShopDock {...props} />}
    >
      {usePermittedTabs().map(({ root }) => (
        <Tabs.Screen key={root} name={`${root}Tab`}>
          {() => <ShopStack root={root} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function ShopDock({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const tabs = usePermittedTabs();
  const typing = useKeyboardShown();
  const tab = state.routes[state.index];
  const screen = tab && getFocusedRouteNameFromRoute(tab);
  if (typing || (screen && `${screen}Tab` !== tab.name)) return null;

  return (
    <Dock
      tabs={tabs.map(({ root, icon }) => ({
        icon,
        label: t(`common.tabs.${root}`),
        selected: tab?.name === `${root}Tab`,
        onPress: () => navigation.navigate(`${root}Tab`),
      }))}
    />
  );
}
