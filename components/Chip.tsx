import { clsx } from 'clsx';
import { elevation } from '../theme/elevation';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: Glyph;
  trailingIcon?: Glyph;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say what a tap does. */
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  icon,
  trailingIcon,
  disabled,
  spokenLabel,
}: Props) {
  const tone = selected ? 'inverse' : 'muted';
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-4 py-1',
        selected ? 'bg-strong' : 'bg-surface',
      )}
      style={elevation.resting}
    >
      {icon && <Icon glyph={icon} tone={tone} size={16} />}
      <Text variant="small" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon glyph={trailingIcon} tone={tone} size={16} />}
    </Touchable>
  );
}
