import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { paletteOf, type SkinColors } from '@shopbell/shared/skins/colors';
import { PaletteScope } from '../theme/PaletteScope';
import { required } from '../utils/required';

const SkinContext = createContext<((colors?: SkinColors) => void) | undefined>(undefined);

/** Colours the whole app. It lies above the login, so the skin is handed up to it. */
export function SkinProvider({ dark, children }: { dark: boolean; children: ReactNode }) {
  const [colors, setColors] = useState<SkinColors>();
  const palette = useMemo(() => paletteOf(colors, dark ? 'dark' : 'light'), [colors, dark]);
  return (
    <SkinContext value={setColors}>
      <PaletteScope palette={palette} className="flex-1">
        {children}
      </PaletteScope>
    </SkinContext>
  );
}

/** The app wears these colours for as long as the caller is mounted. */
export function useWornColors(colors: SkinColors | undefined): void {
  const wear = required(useContext(SkinContext), 'SkinProvider');
  useLayoutEffect(() => {
    wear(colors);
    return () => wear(undefined);
  }, [wear, colors]);
}
