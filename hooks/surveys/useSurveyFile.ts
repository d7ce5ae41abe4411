import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { surveysApi, type Survey } from '@shopbell/shared/api/surveys';
import { CallFailure } from '../../services/callFailure';
import { downloadFile, type FileKind } from '../../services/download';
import { toast } from '../../services/toast';

const endpoints = { csv: surveysApi.export, pdf: surveysApi.sign };

/** Spread onto the button that saves and shares a survey's answers or its sign. */
export function useSurveyFile({ id: surveyId, title }: Survey, kind: FileKind) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => downloadFile(endpoints[kind], { surveyId }, { title, kind }),
    onSuccess: () => toast.done(t(`surveys.ready.${kind}`)),
    onError: (error: unknown) =>
      toast.failed(error instanceof CallFailure ? error.reason : t('surveys.notSaved')),
  });
  return { onPress: () => mutate(), busy: isPending };
}
