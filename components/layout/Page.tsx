import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomFade } from './BottomFade';
import { ClearanceContext, DOCK_HEIGHT } from './clearance';

export interface PageProps {
  /** Stays at the top. */
  header?: ReactNode;
  /** The main action, pinned above the keyboard. */
  footer?: ReactNode;
  underDock?: boolean;
  /** Usually one `Scroll` or list. */
  children: ReactNode;
}

export function Page({ header, footer, underDock, children }: PageProps) {
  const bottom = useBottomMargin();
  const clearance = 16 + (footer ? 0 : bottom) + (underDock ? DOCK_HEIGHT : 0);
  return (
    <View className="flex-1 bg-canvas">
      {header ? <View className="gap-3 px-gutter pb-2 pt-3">{header}</View> : null}
      <ClearanceContext value={clearance}>
        <View className="flex-1">{children}</View>
      </ClearanceContext>
      {underDock && !footer ? <BottomFade height={bottom + DOCK_HEIGHT} /> : null}
      {footer ? (
        <View className="gap-2 px-gutter pt-3" style={{ paddingBottom: bottom }}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

export const useBottomMargin = () => Math.max(useSafeAreaInsets().bottom, 16);
