import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SurveyInput, surveysApi, type Survey } from '@shopbell/shared/api/surveys';
import { useShop } from '../../contexts/ShopsContext';
import { useAction } from '../api/useAction';
import { endpointQuery } from '../api/useEndpoint';
import { useForm } from '../api/useForm';

/** Edits a survey, or builds a new one. */
export function useSurveyForm(survey?: Survey) {
  const { id: shopId } = useShop();
  const cache = useQueryClient();
  const [savedId, setSavedId] = useState<string>();
  const afterSaving = {
    doneMessage: useTranslation().t('common.saved'),
    refreshes: [surveysApi.list, surveysApi.totals],
    onSuccess(saved: Survey) {
      cache.setQueryData(endpointQuery(surveysApi.read, { surveyId: saved.id }).queryKey, saved);
      setSavedId(saved.id);
    },
  };
  const create = useAction(surveysApi.create, afterSaving);
  const update = useAction(surveysApi.update, afterSaving);

  const form = useForm<SurveyInput, SurveyInput>({
    shape: SurveyInput,
    initialValues: { title: survey?.title ?? '', questions: survey?.questions ?? [] },
    submit: input =>
      survey
        ? update.perform({ surveyId: survey.id, ...input })
        : create.perform({ shopId, ...input }),
  });

  const draft = useAction(surveysApi.draft, {
    onSuccess({ title, questions }) {
      form.field('title').onChange(form.values.title || title);
      form.field('questions').onChange([...form.values.questions, ...questions]);
    },
  });

  return {
    form,
    savedId,
    ai: { busy: draft.busy, onDraft: (focus: string) => draft.run({ shopId, focus }) },
  };
}
