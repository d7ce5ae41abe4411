import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSyncExternalStore, type ReactNode } from 'react';
import { AccountProvider, useAccount } from '../contexts/AccountContext';
import { ShopsProvider, useShops } from '../contexts/ShopsContext';
import { useDraftSync } from '../hooks/replies/useDraftShelf';
import { useAccessSync } from '../hooks/session/useAccessSync';
import { useLanguageSync } from '../hooks/session/useLanguageSync';
import { useLinkReturn } from '../hooks/setup/useGoogleLink';
import { useAppliedSkin } from '../hooks/skins/useAppliedSkin';
import { ProxyBanner } from '../screens/agency/ProxyBanner';
import { SetupWizard } from '../screens/setup/SetupWizard';
import { NoShopPage } from '../screens/shops/NoShopPage';
import { session } from '../services/session';
import { usePalette } from '../theme/PaletteScope';
import { AgencyConsole } from './AgencyConsole';
import { EntryStack } from './EntryStack';
import { NotificationGateway } from './NotificationGateway';
import { rootNavigation } from './rootNavigation';
import { ShopTabs } from './ShopTabs';

export function AppRoutes() {
  const { user, proxy } = useSyncExternalStore(session.subscribe, session.get) ?? {};
  if (!user) {
    return (
      <Navigation>
        <EntryStack />
      </Navigation>
    );
  }
  return (
    <AccountProvider key={proxy?.id ?? user.id} user={user} proxy={proxy}>
      {proxy && <ProxyBanner shopName={proxy.shopName} />}
      <ShopsProvider fallback={query => <NoShopPage unloaded={query} />}>
        <SignedInRoutes />
        <NotificationGateway />
      </ShopsProvider>
    </AccountProvider>
  );
}

function SignedInRoutes() {
  const { user, inConsole } = useAccount();
  const shop = useShops().current;
  const backFromGoogle = useLinkReturn();
  useAccessSync();
  useLanguageSync();
  useAppliedSkin();
  useDraftSync();

  if (inConsole) {
    return (
      <Navigation>
        <AgencyConsole />
      </Navigation>
    );
  }
  if (!shop) return user.role === 'owner' ? <SetupWizard /> : <NoShopPage />;
  if (shop.canManage && (backFromGoogle || !shop.setupComplete)) return <SetupWizard />;
  // Keyed, so that no screen of one shop stays open under another.
  return (
    <Navigation key={shop.id}>
      <ShopTabs />
    </Navigation>
  );
}

function Navigation({ children }: { children: ReactNode }) {
  const colors = { ...DefaultTheme.colors, background: usePalette().canvas };
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
