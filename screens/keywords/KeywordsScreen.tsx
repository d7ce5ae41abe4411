import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Scroll } from '../../components/layout/Scroll';
import { Text } from '../../components/Text';
import { useKeywords, useKeywordUsage } from '../../hooks/keywords/useKeywords';
import { Loaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { KeywordList } from './KeywordList';
import { NewKeywordForm } from './NewKeywordForm';
import { Recommendations } from './Recommendations';

export function KeywordsScreen() {
  const { t } = useTranslation();
  const query = useKeywords();
  const usage = useKeywordUsage();
  return (
    <Screen title={t('keywords.title')}>
      <Scroll onRefresh={() => Promise.all([query.refetch(), usage.refetch()])}>
        <Loaded query={query}>
          {keywords => (
            <View className="gap-7">
              <View className="gap-4">
                <Text tone="muted">{t('keywords.intro')}</Text>
                <NewKeywordForm />
              </View>
              <KeywordList keywords={keywords} usage={usage.data} />
              <Recommendations keywords={keywords} />
            </View>
          )}
        </Loaded>
      </Scroll>
    </Screen>
  );
}
