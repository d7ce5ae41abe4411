export const lightPalette = {
  canvas: '#F8F5EE',
  surface: '#FFFFFF',
  sunken: '#EFEAE0',
  rule: '#E4DED2',
  strong: '#1A1D29',
  muted: '#62636E',
  brand: '#2D4690',
  'brand-soft': '#E7ECF9',
  /** Text on `brand`, `strong` or `danger`. */
  inverse: '#FFFFFF',
  positive: '#2A6A4A',
  'positive-soft': '#E4F2E9',
  caution: '#855600',
  'caution-soft': '#FFF2D4',
  danger: '#B0322B',
  'danger-soft': '#FCE9E6',
  star: '#B97A0A',
  marker: '#FFE7A0',
};

export type Palette = typeof lightPalette;
export type ColorRole = keyof Palette;

export const darkPalette: Palette = {
  canvas: '#14161E',
  surface: '#1F222D',
  sunken: '#2A2E3B',
  rule: '#363A49',
  strong: '#F3F0E8',
  muted: '#A9AAB6',
  brand: '#A3B6F2',
  'brand-soft': '#252F52',
  inverse: '#14161E',
  positive: '#8AD4AB',
  'positive-soft': '#1B3629',
  caution: '#F0C468',
  'caution-soft': '#3A2E12',
  danger: '#F59B93',
  'danger-soft': '#44211F',
  star: '#E5A93A',
  marker: '#66500F',
};
