import { clsx } from 'clsx';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeywordLevel } from '@shopbell/shared/api/shops';
import type { KeywordMatcher } from '@shopbell/shared/keywords/matcher';
import { toSegments } from '@shopbell/shared/keywords/segments';
import { elevation } from '../../theme/elevation';
import { usePalette } from '../../theme/PaletteScope';
import { Text } from '../Text';
import { isOverCap, KeywordCounter } from './KeywordCounter';
import { MarkedInput } from './MarkedInput';

interface Props {
  label: string;
  /** Must follow `onChangeText` at once and unaltered, or Japanese composition breaks. */
  value: string;
  onChangeText: (text: string) => void;
  matcher: KeywordMatcher;
  /** The amount to count against. Going over it shows a hint, and nothing more. */
  level?: KeywordLevel;
  placeholder?: string;
  /** For text that is still streaming in. */
  readOnly?: boolean;
  onPressCounter?: () => void;
  /** Beside the counter, such as whether the text is saved. */
  footer?: ReactNode;
}

/** A text box that grows with its text and marks the shop's keywords as they are typed. */
export function KeywordEditor({
  label,
  value,
  matcher,
  level,
  onPressCounter,
  footer,
  ...input
}: Props) {
  const { t } = useTranslation();
  const { muted } = usePalette();
  const [focused, setFocused] = useState(false);
  const matches = useMemo(() => matcher(value), [matcher, value]);

  return (
    <View
      className={clsx('rounded-card border bg-surface', focused ? 'border-brand' : 'border-rule')}
      style={elevation.resting}
    >
      <MarkedInput
        aria-label={label}
        segments={toSegments(value, matches)}
        placeholderTextColor={muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4">
        <KeywordCounter count={matches.length} level={level} onPress={onPressCounter} />
        {footer}
      </View>
      {isOverCap(matches.length, level) && !input.readOnly && (
        <Text role="status" variant="caption" tone="caution" className="-mt-1 px-4 pb-3.5">
          {t('keywords.editor.overCap')}
        </Text>
      )}
    </View>
  );
}
