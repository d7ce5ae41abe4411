import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StatusBar, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { LeaveQuestion } from '../../components/overlays/LeaveQuestion';
import { ToastHost } from '../../components/overlays/ToastHost';
import { Text } from '../../components/Text';
import { SkinProvider } from '../../contexts/SkinContext';
import { useOnline } from '../../hooks/api/useOnline';

/** What surrounds every screen: colours, room for the status bar and keyboard, the offline banner, toasts. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const dark = useColorScheme() === 'dark';
  const online = useOnline();
  return (
    <SkinProvider dark={dark}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <View
        className="flex-1 bg-canvas"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        {!online && (
          <View role="alert" className="flex-row items-center gap-2 bg-caution-soft px-gutter py-2">
            <Icon glyph={WifiOff} tone="caution" size={16} />
            <Text variant="small" weight="semibold" tone="caution" className="flex-1">
              {t('common.offline.banner')}
            </Text>
          </View>
        )}
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          {children}
        </KeyboardAvoidingView>
      </View>
      <LeaveQuestion />
      <ToastHost />
    </SkinProvider>
  );
}
