import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Survey } from '@shopbell/shared/api/surveys';
import { InputField } from '../../components/fields/InputField';
import { Scroll } from '../../components/layout/Scroll';
import { Notice } from '../../components/Notice';
import { useSurveyForm } from '../../hooks/surveys/useSurveyForm';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../common/SubmitButton';
import { UnsavedGuard } from '../common/UnsavedGuard';
import { AiStart } from './AiStart';
import { QuestionList } from './QuestionList';

interface Props {
  survey?: Survey;
  onSaved: (surveyId: string) => void;
}

export function SurveyForm({ survey, onSaved }: Props) {
  const { t } = useTranslation();
  const { form, savedId, ai } = useSurveyForm(survey);

  // An effect, so that the guard is down before the screen is left.
  useEffect(() => {
    if (savedId) onSaved(savedId);
  }, [savedId, onSaved]);

  return (
    <Screen
      title={t(survey ? 'surveys.edit' : 'surveys.new')}
      footer={<SubmitButton form={form} label={t('surveys.form.save')} />}
    >
      <Scroll>
        {form.values.questions.length === 0 && <AiStart {...ai} />}
        {survey && survey.answerCount > 0 && <Notice message={t('surveys.form.answersKept')} />}
        <InputField
          {...form.field('title')}
          label={t('surveys.form.title')}
          hint={t('surveys.form.titleHint')}
        />
        <QuestionList {...form.field('questions')} />
      </Scroll>
      <UnsavedGuard when={form.changed && !savedId} />
    </Screen>
  );
}
