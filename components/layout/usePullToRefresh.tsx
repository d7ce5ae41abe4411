import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { usePalette } from '../../theme/PaletteScope';

export type Refresh = () => Promise<unknown>;

/** The spinner shows for a pull alone, never for a refresh in the background. */
export function usePullToRefresh(refresh?: Refresh) {
  const { brand } = usePalette();
  const [pulled, setPulled] = useState(false);
  if (!refresh) return undefined;

  const pull = () => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  return <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={brand} colors={[brand]} />;
}
