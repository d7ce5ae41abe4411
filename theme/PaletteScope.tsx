import { vars } from 'nativewind';
import { createContext, useContext, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { lightPalette, type Palette } from './palettes';

const PaletteContext = createContext(lightPalette);

/** Colour values, for what a class cannot reach: icons, charts and native controls. */
export const usePalette = () => useContext(PaletteContext);

/** Sets the colour variables behind classes such as `bg-brand`. Without a palette it repeats the current one. */
export function PaletteScope({
  palette,
  ...viewProps
}: Omit<ViewProps, 'style'> & { palette?: Palette }) {
  const inherited = usePalette();
  const colors = palette ?? inherited;
  const variables = useMemo(
    () =>
      vars(Object.fromEntries(Object.entries(colors).map(([role, value]) => [`--${role}`, value]))),
    [colors],
  );
  return (
    <PaletteContext value={colors}>
      <View {...viewProps} style={variables} />
    </PaletteContext>
  );
}
