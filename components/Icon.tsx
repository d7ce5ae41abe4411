import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ColorRole } from '../theme/palettes';
import { usePalette } from '../theme/PaletteScope';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  tone?: ColorRole;
  size?: number;
  filled?: boolean;
}

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({
  glyph: Shape,
  tone = 'strong',
  size = 20,
  filled = false,
}: Props) {
  const color = usePalette()[tone];
  return (
    <Shape
      aria-hidden
      size={size}
      color={color}
      fill={filled ? color : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
});
