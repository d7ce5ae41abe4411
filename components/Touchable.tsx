import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

/** Anything tappable: it dims while pressed and when disabled. */
export function Touchable({ className, ...rest }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={clsx('active:opacity-60', rest.disabled && 'opacity-45', className)}
      {...rest}
    />
  );
}
