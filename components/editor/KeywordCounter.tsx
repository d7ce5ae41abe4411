import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { keywordCaps } from '@shopbell/shared/api/keywords';
import type { KeywordLevel } from '@shopbell/shared/api/shops';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const ROW = 'min-h-11 shrink flex-row items-center gap-1.5';

interface Props {
  count: number;
  level?: KeywordLevel;
  onPress?: () => void;
}

export const isOverCap = (count: number, level?: KeywordLevel) =>
  level !== undefined && count > keywordCaps[level];

// Memoised, because the editor around it renders on every keystroke.
export const KeywordCounter = memo(function KeywordCounter({ count, level, onPress }: Props) {
  const { t } = useTranslation();
  const tone = isOverCap(count, level) ? 'caution' : 'muted';
  const reading = (
    <>
      <View className="h-3 w-3 rounded bg-marker" />
      <Text variant="caption" tone={tone} className="shrink">
        {level
          ? t('keywords.editor.countOfCap', {
              found: count,
              cap: keywordCaps[level],
              level: t(`keywords.levels.${level}`),
            })
          : t('keywords.editor.count', { found: count })}
      </Text>
    </>
  );
  if (!onPress) return <View className={ROW}>{reading}</View>;
  return (
    <Touchable
      accessibilityHint={t('keywords.editor.opensSettings')}
      onPress={() => onPress()}
      className={ROW}
    >
      {reading}
      <Icon glyph={ChevronRight} tone={tone} size={14} />
    </Touchable>
  );
});
