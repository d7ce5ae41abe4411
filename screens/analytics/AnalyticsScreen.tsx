import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { Screen } from '../common/Screen';
import { Overview } from './Overview';

export function AnalyticsScreen({ navigation, route }: ScreenProps<'Analytics'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Analytics')}>
      <Overview
        subject={route.params?.metric ?? 'views'}
        onSubjectChange={metric => navigation.setParams({ metric })}
      />
    </Screen>
  );
}
