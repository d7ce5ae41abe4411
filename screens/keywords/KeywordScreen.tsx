import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CapsuleButton } from '../../components/CapsuleButton';
import { Scroll } from '../../components/layout/Scroll';
import { Placard } from '../../components/Placard';
import { useKeywords } from '../../hooks/keywords/useKeywords';
import { useLeave } from '../../hooks/useLeave';
import type { RoutedProps } from '../../navigation/types';
import { Loaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { RemoveKeywordButton } from './RemoveKeywordButton';
import { ReplyUse } from './ReplyUse';
import { Spellings } from './Spellings';

export function KeywordScreen({ route }: RoutedProps<'Keyword'>) {
  const { t } = useTranslation();
  const query = useKeywords();
  const keyword = query.data?.find(({ id }) => id === route.params.keywordId);
  const leave = useLeave();

  return (
    <Screen title={keyword?.text ?? t('keywords.title')}>
      <Scroll onRefresh={query.refetch}>
        <Loaded query={query}>
          {() =>
            keyword ? (
              <View className="gap-7">
                <ReplyUse keyword={keyword} />
                <Spellings keyword={keyword} />
                <RemoveKeywordButton keyword={keyword} onRemoved={leave} />
              </View>
            ) : (
              <Placard icon={Tag} mood="neutral" title={t('keywords.gone.title')}>
                <CapsuleButton
                  label={t('keywords.gone.back')}
                  variant="secondary"
                  onPress={leave}
                />
              </Placard>
            )
          }
        </Loaded>
      </Scroll>
    </Screen>
  );
}
