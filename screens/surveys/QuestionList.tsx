import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MOST_QUESTIONS, type QuestionInput } from '@shopbell/shared/api/surveys';
import { CapsuleButton } from '../../components/CapsuleButton';
import { EntryRow } from '../../components/EntryRow';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { useQuestionEditor } from '../../hooks/surveys/useQuestionEditor';
import { QuestionSheet } from './QuestionSheet';

interface Props {
  value: QuestionInput[];
  onChange: (questions: QuestionInput[]) => void;
  error?: string;
}

export function QuestionList({ value: questions, onChange, error }: Props) {
  const { t } = useTranslation();
  const editor = useQuestionEditor(questions, onChange);
  const without = (question: QuestionInput) => questions.filter(other => other !== question);

  function move(question: QuestionInput, place: number) {
    const others = without(question);
    onChange([...others.slice(0, place), question, ...others.slice(place)]);
  }

  return (
    <FieldFrame label={t('surveys.form.questions')} error={error}>
      <View className="gap-3">
        <RowGroup>
          {questions.map((question, place) => (
            <View key={place} className="flex-row items-center">
              <IconButton
                icon={ArrowUp}
                tone="muted"
                label={t('surveys.question.moveUp', { label: question.label })}
                disabled={place === 0}
                onPress={() => move(question, place - 1)}
                className="-ml-3"
              />
              <View className="flex-1">
                <EntryRow
                  text={question.label}
                  caption={`${place + 1} · ${t(`surveys.types.${question.type}`)}`}
                  deleteQuestion={t('surveys.question.remove')}
                  onEdit={() => editor.open(place)}
                  onDelete={() => onChange(without(question))}
                />
              </View>
            </View>
          ))}
        </RowGroup>
        {questions.length < MOST_QUESTIONS && (
          <CapsuleButton
            label={t('surveys.question.add')}
            icon={Plus}
            variant="accent"
            size="small"
            onPress={() => editor.open(questions.length)}
          />
        )}
      </View>
      <QuestionSheet editor={editor} />
    </FieldFrame>
  );
}
