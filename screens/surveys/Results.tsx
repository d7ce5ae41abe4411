import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { MOST_EXPORTED, surveysApi, type Survey } from '@shopbell/shared/api/surveys';
import { Footnote } from '../../components/charts/Footnote';
import { TitledSection } from '../../components/TitledSection';
import { useEndpoint } from '../../hooks/api/useEndpoint';
import { useSurveyFile } from '../../hooks/surveys/useSurveyFile';
import { Loaded } from '../common/Loaded';
import { OnlineButton } from '../common/OnlineButton';
import { QuestionResult } from './QuestionResult';

export function Results({ survey }: { survey: Survey }) {
  const { t } = useTranslation();
  const query = useEndpoint(surveysApi.totals, { surveyId: survey.id }, { staleTime: 0 });
  const csv = useSurveyFile(survey, 'csv');
  const count = survey.answerCount;
  return (
    <TitledSection
      title={t('surveys.results.title')}
      detail={count > 0 ? t('surveys.answers', { count }) : t('surveys.results.none')}
      aside={
        count > 0 && (
          <OnlineButton
            {...csv}
            label={t('surveys.results.export')}
            icon={Download}
            variant="accent"
            size="small"
          />
        )
      }
    >
      {count > MOST_EXPORTED && (
        <Footnote>{t('surveys.results.exportLimit', { most: MOST_EXPORTED })}</Footnote>
      )}
      <Loaded query={query}>
        {({ questions }) =>
          questions.map(totals => <QuestionResult key={totals.id} totals={totals} />)
        }
      </Loaded>
    </TitledSection>
  );
}
