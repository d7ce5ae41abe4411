import 'reflect-metadata';
import { Transform, Type, type ClassConstructor } from 'class-transformer';
import {
  ArrayMaxSize,
  IsArray,
  IsBoolean,
  IsEmail,
  IsIn,
  IsInt,
  IsISO4217CurrencyCode,
  IsObject,
  IsString,
  IsUUID,
  Matches,
  Max,
  Min,
  MinLength,
  ValidateBy,
  ValidateIf,
  ValidateNested,
} from 'class-validator';
import moment from 'moment-timezone';
import { matchTextLanguage, textLanguages, type Localized } from '../languages';
import { countCharacters, isBlank } from '../text';
import { problems } from './problems';

// Each field tidies a value as people type it, then checks it. A check carries its message in
// class-validator's `context`, and the first one that fails is shown.

export function field(...steps: PropertyDecorator[]): PropertyDecorator {
  return (target, property) => steps.forEach(step => step(target, property));
}

/** A check that class-validator lacks. It runs only once the checks before it have passed. */
export function Rule<Value>(
  name: string,
  passes: (value: Value) => boolean,
  problem: Localized,
): PropertyDecorator {
  return ValidateBy(
    { name, validator: { validate: passes, defaultMessage: () => name } },
    { context: problem },
  );
}

export const Tidy = (tidy: (text: string) => unknown) =>
  Transform(({ value }: { value: unknown }) => (typeof value === 'string' ? tidy(value) : value));

/** May be left out. Unlike `IsOptional`, it still refuses null. */
export const Optional = () => ValidateIf((_, value) => value !== undefined);

export const AnyText = () => IsString({ context: problems.required });
export const NotBlank = () => Rule('notBlank', (text: string) => !isBlank(text), problems.required);
export const AtMost = (max: number) =>
  Rule('atMost', (text: string) => countCharacters(text) <= max, problems.tooLong(max));

export const TextField = ({ max, mayBeEmpty = false }: { max: number; mayBeEmpty?: boolean }) =>
  field(
    Tidy(text => text.trim()),
    AnyText(),
    ...(mayBeEmpty ? [] : [NotBlank()]),
    AtMost(max),
  );

export const EmailField = () =>
  field(
    Tidy(text => text.normalize('NFKC').trim().toLowerCase()),
    AnyText(),
    NotBlank(),
    IsEmail({ blacklisted_chars: '"' }, { context: problems.notAnEmail }),
  );

export const PasswordField = (min: number) =>
  field(AnyText(), NotBlank(), MinLength(min, { context: problems.tooShort(min) }), AtMost(200));

export const CodeField = (digits: number) =>
  field(
    Tidy(text => text.normalize('NFKC').replace(/[\s-]/g, '')),
    Matches(new RegExp(`^\\d{${digits}}$`), { context: problems.notACode(digits) }),
  );

export const ChoiceField = (choices: readonly unknown[]) =>
  IsIn(choices, { context: problems.notAChoice });

export const LanguageField = () =>
  field(
    Tidy(tag => matchTextLanguage(tag) ?? tag),
    ChoiceField(textLanguages),
  );

export const FlagField = () => IsBoolean({ context: problems.invalid });

export const IdField = () => IsUUID('all', { context: problems.invalid });

export function WholeNumberField({ min, max }: { min: number; max: number }): PropertyDecorator {
  const options = { context: problems.outOfRange(min, max) };
  return field(
    Tidy(text =>
      /^\s*-?\d+\s*$/.test(text.normalize('NFKC')) ? Number(text.normalize('NFKC')) : text,
    ),
    IsInt(options),
    Min(min, options),
    Max(max, options),
  );
}

export const VersionField = () => WholeNumberField({ min: 0, max: 2 ** 31 - 1 });

// Not the runtime's own list, which differs from phone to phone. `EST` knows nothing of clock changes.
export const TimeZoneField = () =>
  ChoiceField(moment.tz.names().filter(name => /^(UTC|GMT)$|\//.test(name)));

export const CurrencyField = () =>
  field(
    Tidy(code => code.trim().toUpperCase()),
    IsISO4217CurrencyCode({ context: problems.notAChoice }),
  );

const ListOf = (most: number) =>
  field(
    IsArray({ context: problems.invalid }),
    ArrayMaxSize(most, { context: problems.tooMany(most) }),
  );

/** Short texts, trimmed, without blanks or repeats. */
export const TextListField = (
  { most, max }: { most: number; max: number },
  tidy = (text: string) => text,
) =>
  field(
    Transform(({ value }: { value: unknown }) =>
      Array.isArray(value) && value.every(item => typeof item === 'string')
        ? [...new Set(value.map(item => tidy(item.trim())))].filter(item => !isBlank(item))
        : value,
    ),
    ListOf(most),
    IsString({ each: true, context: problems.invalid }),
    Rule(
      'eachAtMost',
      (items: string[]) => items.every(item => countCharacters(item) <= max),
      problems.tooLong(max),
    ),
  );

export const NestedListField = (item: ClassConstructor<object>, { most }: { most: number }) =>
  field(
    Type(() => item),
    ListOf(most),
    IsObject({ each: true, context: problems.invalid }),
    ValidateNested(),
  );
