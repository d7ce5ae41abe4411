import type { ClassConstructor } from 'class-transformer';
import { isObject } from 'class-validator';
import { checkInput } from '@shopbell/shared/input/check-input';
import { problems } from '@shopbell/shared/input/problems';
import type { Localized } from '@shopbell/shared/languages';
import { AppError } from '../app-error';

const MAX_NESTING = 8;

export function readInput<Input>(shape: ClassConstructor<Input>, raw: unknown): Input {
  if (!isObject(raw)) throw AppError.invalid({ body: problems.invalid });
  for (const [name, value] of Object.entries(raw)) {
    const problem = findUnstorable(value, 1);
    if (problem) throw AppError.invalid({ [name]: problem });
  }
  const checked = checkInput(shape, { ...raw });
  if (!checked.ok) throw AppError.invalid(checked.problems);
  return checked.value;
}

/** PostgreSQL refuses NUL, and half a surrogate pair would be stored as another character. */
function findUnstorable(value: unknown, depth: number): Localized | undefined {
  if (typeof value === 'string') {
    return value.includes('\0') || !value.isWellFormed() ? problems.brokenText : undefined;
  }
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth >= MAX_NESTING) return problems.tooDeep;
  // class-transformer would try to construct it.
  if (Object.hasOwn(value, 'constructor')) return problems.invalid;
  for (const part of Object.entries(value).flat()) {
    const problem = findUnstorable(part, depth + 1);
    if (problem) return problem;
  }
  return undefined;
}
