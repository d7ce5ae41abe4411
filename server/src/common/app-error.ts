import { commonErrors, type ErrorBody, type ErrorKind } from '@shopbell/shared/api/errors';
import { localizeProblems, type FieldProblems } from '@shopbell/shared/input/check-input';
import type { DisplayLanguage } from '@shopbell/shared/languages';

interface Particulars {
  fields?: FieldProblems;
  details?: unknown;
  cause?: unknown;
}

/** A failure that the caller is told about. Anything else that is thrown answers 500. */
export class AppError extends Error {
  constructor(
    readonly kind: ErrorKind,
    private readonly particulars: Particulars = {},
  ) {
    super(kind.code, { cause: particulars.cause });
  }

  static invalid(fields: FieldProblems): AppError {
    return new AppError(commonErrors.invalid_input, { fields });
  }

  /** An error that a form shows beside one of its fields. */
  static onField(field: string, kind: ErrorKind): AppError {
    return new AppError(kind, { fields: { [field]: kind.message } });
  }

  toBody(language: DisplayLanguage): ErrorBody {
    const { fields, details } = this.particulars;
    return {
      code: this.kind.code,
      message: this.kind.message[language],
      fields: fields && localizeProblems(fields, language),
      details,
    };
  }
}
