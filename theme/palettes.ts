// The values are shared, because the server checks a skin against them.
export { lightPalette, type ColorRole, type Palette } from '@shopbell/shared/skins/palettes';
