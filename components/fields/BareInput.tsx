import { clsx } from 'clsx';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme/PaletteScope';

/** The typing surface inside a field's box. */
export function BareInput({ className, ...rest }: TextInputProps) {
  return (
    <TextInput
      placeholderTextColor={usePalette().muted}
      className={clsx('min-w-0 flex-1 self-stretch font-text text-[15px] text-strong', className)}
      {...rest}
    />
  );
}
