import type { TextInputProps } from 'react-native';
import type { Segment } from '@shopbell/shared/keywords/segments';

/** A set `selection` or `maxLength` would break Japanese composition, so neither can be given. */
export interface MarkedInputProps extends Omit<
  TextInputProps,
  'value' | 'children' | 'selection' | 'maxLength'
> {
  segments: Segment[];
}

export const INPUT_TYPE = 'min-h-32 px-4 pb-0 pt-4 font-text text-[15px] leading-[24px]';
