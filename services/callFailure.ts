import type { ErrorBody, ErrorKind } from '@shopbell/shared/api/errors';
import { i18n } from '../i18n';

/** Every failed call. Its message is ready to show. Status 0 means that no answer came. */
export class CallFailure extends Error {
  readonly code: string;
  readonly fields?: Record<string, string>;
  readonly details?: unknown;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields;
    this.details = body.details;
  }

  static unanswered(code: 'timeout' | 'unreachable' | 'cancelled'): CallFailure {
    return new CallFailure(0, { code, message: i18n.t(`common.failure.${code}`) });
  }

  is(kind: ErrorKind): boolean {
    return this.code === kind.code;
  }

  /** For where no form shows the fields: the first field's problem says more than the summary. */
  get reason(): string {
    return Object.values(this.fields ?? {})[0] ?? this.message;
  }
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: CallFailure;
  }
}
