import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PageTabs } from '../../components/PageTabs';
import type { AnalyticsTab, RoutedProps } from '../../navigation/types';
import { Screen } from '../common/Screen';
import { Improvable } from '../diagnosis/Improvable';
import { Mentions } from '../diagnosis/Mentions';
import { Ranks } from '../diagnosis/Ranks';
import { Overview } from './Overview';

const tabs: AnalyticsTab[] = ['overview', 'meo', 'aio', 'improve'];

export function AnalyticsScreen({ navigation, route }: RoutedProps<'Analytics'>) {
  const { t } = useTranslation();
  const { tab: shown = 'overview', metric: subject = 'views' } = route.params ?? {};
  const title = t('common.tabs.Analytics');
  return (
    <Screen
      title={title}
      header={
        <View className="pb-2">
          <PageTabs
            label={title}
            options={tabs.map(value => ({ value, label: t(`diagnosis.tabs.${value}`) }))}
            value={shown}
            onChange={tab => navigation.setParams({ tab })}
          />
        </View>
      }
    >
      {shown === 'overview' && (
        <Overview subject={subject} onSubjectChange={metric => navigation.setParams({ metric })} />
      )}
      {shown === 'meo' && <Ranks />}
      {shown === 'aio' && <Mentions />}
      {shown === 'improve' && <Improvable />}
    </Screen>
  );
}
