import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shownToast } from '../../services/toast';
import { elevation } from '../../theme/elevation';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { createLayers, useInFront } from './useInFront';

const MS_PER_CHARACTER = 70;

const kinds = {
  done: { ground: 'bg-strong', icon: Check, lasts: 2500 },
  failed: { ground: 'bg-danger', icon: CircleAlert, lasts: 6000 },
};

const useToast = () => useSyncExternalStore(shownToast.subscribe, shownToast.get);

export function ToastHost() {
  const toast = useToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const lasts = Math.max(kinds[toast.kind].lasts, toast.message.length * MS_PER_CHARACTER);
    const timer = setTimeout(() => shownToast.set(null), lasts);
    return () => clearTimeout(timer);
  }, [toast]);

  return <ToastOutlet />;
}

const outlets = createLayers();

/** Nothing can be drawn over a modal, so each has its own outlet, and the newest shows the toast. */
export function ToastOutlet({ inModal = false }: { inModal?: boolean }) {
  const { top } = useSafeAreaInsets();
  const toast = useToast();
  // One from before a sheet opened would seem to be about the sheet.
  const [earlier] = useState(inModal && toast);
  const inFront = useInFront(outlets);

  if (!toast || toast === earlier || !inFront) return null;
  const { ground, icon } = kinds[toast.kind];
  return (
    <View className="absolute inset-x-gutter" style={{ top: top + 10, pointerEvents: 'none' }}>
      <Animated.View entering={FadeIn.duration(150)}>
        <View
          role="alert"
          className={clsx(
            'max-w-full flex-row items-center gap-2 self-center rounded-card px-4 py-3',
            ground,
          )}
          style={elevation.raised}
        >
          <Icon glyph={icon} tone="inverse" size={18} />
          <Text variant="small" weight="semibold" tone="inverse" className="shrink">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
