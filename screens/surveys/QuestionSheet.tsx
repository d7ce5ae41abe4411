import { useTranslation } from 'react-i18next';
import { hasOptions, questionTypes } from '@shopbell/shared/api/surveys';
import { InputField } from '../../components/fields/InputField';
import { LinesField } from '../../components/fields/LinesField';
import { SelectField } from '../../components/fields/SelectField';
import type { useQuestionEditor } from '../../hooks/surveys/useQuestionEditor';
import { FormSheet } from '../common/FormSheet';

export function QuestionSheet({ editor }: { editor: ReturnType<typeof useQuestionEditor> }) {
  const { t } = useTranslation();
  const { form, isOpen, close } = editor;
  const types = questionTypes.map(value => ({ value, label: t(`surveys.types.${value}`) }));
  return (
    <FormSheet open={isOpen} onClose={close} title={t('surveys.question.title')} form={form}>
      <InputField {...form.field('label')} label={t('surveys.question.label')} />
      <SelectField {...form.field('type')} label={t('surveys.question.type')} options={types} />
      {hasOptions(form.values.type) && (
        <LinesField
          {...form.field('options')}
          label={t('surveys.question.options')}
          hint={t('surveys.question.optionsHint')}
        />
      )}
    </FormSheet>
  );
}
