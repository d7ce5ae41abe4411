import {
  MAX_WRITTEN_ANSWER,
  starRatings,
  surveyErrors,
  type AnswerValue,
  type Question,
  type QuestionType,
} from '@shopbell/shared/api/surveys';
import type { FieldProblems } from '@shopbell/shared/input/check-input';
import { problems } from '@shopbell/shared/input/problems';
import type { Localized } from '@shopbell/shared/languages';
import { countCharacters, isBlank } from '@shopbell/shared/text';
import { AppError } from '../../common/app-error';

type Reading = { value: AnswerValue } | { problem: Localized };

const chosen = (value: AnswerValue | undefined): Reading =>
  value === undefined ? { problem: problems.notAChoice } : { value };

// A form sends a number as text, and a lone tick without a list.
const readers: Record<QuestionType, (given: unknown, options: string[]) => Reading> = {
  stars: given => chosen(starRatings.find(stars => stars === given || String(stars) === given)),
  single: (given, options) => chosen(options.find(option => option === given)),
  multi(given, options) {
    const ticked = new Set([given].flat());
    const known = options.filter(option => ticked.has(option));
    return chosen(known.length === ticked.size ? known : undefined);
  },
  text(given) {
    if (typeof given !== 'string') return { problem: problems.invalid };
    const value = given.replaceAll('\r\n', '\n').trim();
    const fits = countCharacters(value) <= MAX_WRITTEN_ANSWER;
    return fits ? { value } : { problem: problems.tooLong(MAX_WRITTEN_ANSWER) };
  },
};

const isSkipped = (given: unknown) =>
  typeof given === 'string' ? isBlank(given) : [given ?? []].flat().length === 0;

/** Tidies and checks a guest's answers. Those to questions that are not asked are dropped. */
export function readAnswers(questions: Question[], given: Record<string, unknown>) {
  const answered = questions.filter(({ id }) => !isSkipped(given[id]));
  if (answered.length === 0) throw new AppError(surveyErrors.nothing_answered);

  const answers: Record<string, AnswerValue> = {};
  const refused: FieldProblems = {};
  for (const { id, type, options } of answered) {
    const reading = readers[type](given[id], options);
    if ('value' in reading) answers[id] = reading.value;
    else refused[id] = reading.problem;
  }
  if (Object.keys(refused).length > 0) throw AppError.invalid(refused);
  return answers;
}
