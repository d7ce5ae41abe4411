import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_KEYWORDS, type Keyword, type KeywordUsage } from '@shopbell/shared/api/keywords';
import { Placard } from '../../components/Placard';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { TitledSection } from '../../components/TitledSection';
import { KeywordRow } from './KeywordRow';

export function KeywordList({ keywords, usage }: { keywords: Keyword[]; usage?: KeywordUsage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (keywords.length === 0) {
    return (
      <View className="-my-7">
        <Placard
          icon={Tag}
          title={t('keywords.list.emptyTitle')}
          message={t('keywords.list.emptyMessage')}
        />
      </View>
    );
  }

  // A keyword that was just typed appears right under its field.
  const newestFirst = [...keywords].reverse();
  return (
    <TitledSection
      title={t('keywords.list.title')}
      aside={
        <Text variant="small" tone="muted">
          {t('keywords.list.countOfMost', { found: keywords.length, most: MAX_KEYWORDS })}
        </Text>
      }
    >
      <RowGroup>
        {newestFirst.map(keyword => (
          <KeywordRow
            key={keyword.id}
            keyword={keyword}
            uses={usage?.byKeyword[keyword.id]}
            onPress={() => navigation.navigate('Keyword', { keywordId: keyword.id })}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}
