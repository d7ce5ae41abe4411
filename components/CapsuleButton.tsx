import { clsx } from 'clsx';
import { Icon, type Glyph } from './Icon';
import { Spinner } from './Spinner';
import { Text, type TextTone } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { ground: 'bg-brand', tone: 'inverse' },
  secondary: { ground: 'border border-rule bg-surface', tone: 'strong' },
  accent: { ground: 'border border-rule bg-surface', tone: 'brand' },
  quiet: { ground: '', tone: 'brand' },
  danger: { ground: 'bg-danger', tone: 'inverse' },
  quietDanger: { ground: '', tone: 'danger' },
} satisfies Record<string, { ground: string; tone: TextTone }>;

const sizes = {
  regular: { box: 'min-h-[52px] px-5', text: 'body', icon: 18 },
  small: { box: 'min-h-11 px-4', text: 'small', icon: 16 },
} as const;

export interface CapsuleButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** For placement only, such as `flex-1`. */
  className?: string;
}

export function CapsuleButton({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy,
  disabled,
  className,
}: CapsuleButtonProps) {
  const { ground, tone } = variants[variant];
  const scale = sizes[size];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-1.5',
        scale.box,
        ground,
        className,
      )}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon glyph={icon} tone={tone} size={scale.icon} />}
      <Text variant={scale.text} weight="bold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
