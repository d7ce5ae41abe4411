import { useTranslation } from 'react-i18next';
import { surveysApi, type Survey } from '@shopbell/shared/api/surveys';
import { useAction } from '../../hooks/api/useAction';
import { DestructiveButton } from '../common/DestructiveButton';

export function DeleteSurveyButton({
  survey,
  onDeleted,
}: {
  survey: Survey;
  onDeleted: () => void;
}) {
  const { t } = useTranslation();
  const deletion = useAction(surveysApi.remove, {
    refreshes: [surveysApi.list],
    doneMessage: t('surveys.remove.done'),
    onSuccess: onDeleted,
  });
  return (
    <DestructiveButton
      label={t('surveys.remove.action')}
      busy={deletion.busy}
      title={t('surveys.remove.title')}
      message={t('surveys.remove.message')}
      confirmLabel={t('common.delete')}
      onConfirm={() => deletion.run({ surveyId: survey.id })}
    />
  );
}
