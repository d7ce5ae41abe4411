import { useState } from 'react';
import { hasOptions, QuestionInput } from '@shopbell/shared/api/surveys';
import { useForm } from '../api/useForm';

const blank: QuestionInput & { options: string[] } = { type: 'single', label: '', options: [] };

/** The sheet in which one question is written. It changes the survey's form, and saves nothing. */
export function useQuestionEditor(
  questions: QuestionInput[],
  onChange: (questions: QuestionInput[]) => void,
) {
  const [{ place, isOpen }, setSheet] = useState({ place: 0, isOpen: false });
  const close = () => setSheet({ place, isOpen: false });

  const form = useForm({
    shape: QuestionInput,
    initialValues: blank,
    submit(input) {
      const question = { ...input, options: hasOptions(input.type) ? input.options : [] };
      onChange([...questions.slice(0, place), question, ...questions.slice(place + 1)]);
      return Promise.resolve(close());
    },
  });

  /** The place after the last adds a question. */
  function open(opened: number) {
    form.reset({ ...blank, ...questions[opened] });
    setSheet({ place: opened, isOpen: true });
  }

  return { form, isOpen, open, close };
}
