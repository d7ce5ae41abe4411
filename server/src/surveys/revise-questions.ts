import { randomUUID } from 'node:crypto';
import { hasOptions, type Question, type QuestionInput } from '@shopbell/shared/api/surveys';

/** A question whose type changes becomes a new one, since its old answers would no longer fit. */
export function reviseQuestions(known: Question[], inputs: QuestionInput[]) {
  const questions = inputs.map(({ id, type, label, options = [] }): Question => {
    const retyped = known.some(old => old.id === id && old.type !== type);
    return {
      id: id && !retyped ? id : randomUUID(),
      type,
      label,
      options: hasOptions(type) ? options : [],
    };
  });
  return { questions, dropped: known.filter(old => !questions.some(({ id }) => id === old.id)) };
}
