import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Keyword } from '@shopbell/shared/api/keywords';
import { spellingsOf } from '@shopbell/shared/keywords/matcher';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

interface Props {
  keyword: Keyword;
  /** Undefined until the replies have been counted. */
  uses?: number;
  onPress: () => void;
}

export function KeywordRow({ keyword, uses, onPress }: Props) {
  const { t } = useTranslation();
  const usage = uses ? t('keywords.usage.replies', { count: uses }) : t('keywords.usage.none');
  const languages = keyword.spellingsPending
    ? t('keywords.spellings.pending')
    : t('keywords.spellings.languages', { count: spellingsOf(keyword).length });

  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 py-3">
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text weight="semibold" className="shrink">
            {keyword.text}
          </Text>
          {!keyword.usedInReplies && <Badge label={t('keywords.list.notInReplies')} />}
        </View>
        <Text variant="small" tone="muted">
          {uses === undefined ? languages : `${usage} · ${languages}`}
        </Text>
      </View>
      <Icon glyph={ChevronRight} tone="muted" size={18} />
    </Touchable>
  );
}
