import { plainToInstance, type ClassConstructor } from 'class-transformer';
import { validateSync, type ValidationError } from 'class-validator';
import type { DisplayLanguage, Localized } from '../languages';
import { problems } from './problems';

/** Keyed by the field's path, such as `name` or `spellings.0.text`. */
export type FieldProblems = Record<string, Localized>;

export type Checked<Input> = { ok: true; value: Input } | { ok: false; problems: FieldProblems };

/** Tidies and checks an input by its class's fields, alike for a form and for the server. */
export function checkInput<Input>(shape: ClassConstructor<Input>, raw: object): Checked<Input> {
  const value = plainToInstance(shape, raw);
  const errors = validateSync(value as object, { whitelist: true, stopAtFirstError: true });
  if (errors.length > 0) return { ok: false, problems: Object.fromEntries(listProblems(errors)) };
  // A field that was left out stays out, so that spreading the value overwrites nothing.
  const given = Object.entries(value as object).filter(([, item]) => item !== undefined);
  return { ok: true, value: Object.fromEntries(given) as Input };
}

export function localizeProblems(
  found: FieldProblems,
  language: DisplayLanguage,
): Record<string, string> {
  return Object.fromEntries(Object.entries(found).map(([path, text]) => [path, text[language]]));
}

function listProblems(errors: ValidationError[], prefix = ''): [string, Localized][] {
  return errors.flatMap(({ property, constraints, contexts = {}, children = [] }) => {
    if (!constraints) return listProblems(children, `${prefix}${property}.`);
    const [problem = problems.invalid] = Object.values<Localized>(contexts);
    return [[prefix + property, problem]];
  });
}
