import { clsx } from 'clsx';
import { elevation } from '../theme/elevation';
import type { ColorRole } from '../theme/palettes';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  /** A white disc, as beside a page's title. */
  raised?: boolean;
  tone?: ColorRole;
  disabled?: boolean;
  className?: string;
}

export function IconButton({ icon, label, onPress, raised, tone, disabled, className }: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        raised && 'bg-surface',
        className,
      )}
      style={raised ? elevation.resting : undefined}
    >
      <Icon glyph={icon} tone={tone} size={21} />
    </Touchable>
  );
}
