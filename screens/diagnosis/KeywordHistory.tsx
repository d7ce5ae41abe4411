import History from 'lucide-react-native/icons/history';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Placard } from '../../components/Placard';
import { TitledSection } from '../../components/TitledSection';
import { useKeywords } from '../../hooks/keywords/useKeywords';
import { PagedList } from '../common/PagedList';
import { Screen } from '../common/Screen';

interface Props<Item extends { id: string }> extends Pick<
  ComponentProps<typeof PagedList<Item>>,
  'query' | 'row'
> {
  keywordId: string;
  title: string;
  chart?: ReactNode;
}

export function KeywordHistory<Item extends { id: string }>({
  keywordId,
  title,
  chart,
  ...list
}: Props<Item>) {
  const { t } = useTranslation();
  const keyword = useKeywords().data?.find(({ id }) => id === keywordId);
  return (
    <Screen title={title}>
      <PagedList
        {...list}
        header={
          <View className="py-2">
            <TitledSection title={keyword?.text ?? t('diagnosis.history')}>{chart}</TitledSection>
          </View>
        }
        empty={
          <Placard
            icon={History}
            title={t('diagnosis.notMeasured')}
            message={t('diagnosis.noHistory')}
          />
        }
      />
    </Screen>
  );
}
