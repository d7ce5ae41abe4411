import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { surveysApi } from '@shopbell/shared/api/surveys';
import { useEndpoint } from '../../hooks/api/useEndpoint';
import type { RoutedProps } from '../../navigation/types';
import { Screen } from '../common/Screen';
import { Unloaded } from '../common/Unloaded';
import { SurveyForm } from './SurveyForm';

export function SurveyEditorScreen({ route, navigation }: RoutedProps<'SurveyEditor'>) {
  const { t } = useTranslation();
  const { surveyId = '' } = route.params ?? {};
  const query = useEndpoint(surveysApi.read, { surveyId }, { enabled: surveyId !== '' });
  const show = useCallback(
    (savedId: string) => navigation.popTo('Survey', { surveyId: savedId }),
    [navigation],
  );
  return surveyId && !query.data ? (
    <Screen title={t('surveys.edit')}>
      <Unloaded query={query} />
    </Screen>
  ) : (
    <SurveyForm survey={query.data} onSaved={show} />
  );
}
