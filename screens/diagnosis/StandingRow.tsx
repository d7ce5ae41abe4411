import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { NO_FIGURE } from '../../utils/format';
import { Freshness } from './Freshness';

export interface Change {
  label: string;
  isGain: boolean;
}

interface Props extends ComponentProps<typeof Freshness> {
  keyword: string;
  figure?: string;
  change?: Change;
  onOpenHistory: () => void;
}

/** A keyword with its latest figure, and how that has moved. */
export function StandingRow({
  keyword,
  figure = NO_FIGURE,
  change,
  onOpenHistory,
  ...freshness
}: Props) {
  return (
    <Touchable
      accessibilityHint={useTranslation().t('diagnosis.history')}
      onPress={onOpenHistory}
      className="flex-row items-center gap-2 py-3"
    >
      <View className="flex-1">
        <Text weight="semibold">{keyword}</Text>
        <Freshness {...freshness} />
      </View>
      <View className="max-w-[45%] items-end gap-0.5">
        <Text variant="section">{figure}</Text>
        {change && (
          <View>
            <Badge label={change.label} mood={change.isGain ? 'positive' : 'danger'} />
          </View>
        )}
      </View>
      <Icon glyph={ChevronRight} tone="muted" size={18} />
    </Touchable>
  );
}
