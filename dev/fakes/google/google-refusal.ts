const STATUS_NAMES: Record<number, string> = {
  400: 'INVALID_ARGUMENT',
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  404: 'NOT_FOUND',
  429: 'RESOURCE_EXHAUSTED',
  500: 'INTERNAL',
};

export const errorBody = (code: number, message: string, details?: object[]) => ({
  error: { code, message, status: STATUS_NAMES[code] ?? 'UNAVAILABLE', details },
});

/** Thrown by a route, it becomes an answer in Google's error shape. */
export class GoogleRefusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly details?: object[],
  ) {
    super(message);
  }
}

export const notFound = () => new GoogleRefusal(404, 'Requested entity was not found.');

export const invalidArgument = (field: string, description: string) =>
  new GoogleRefusal(400, 'Request contains an invalid argument.', [
    {
      '@type': 'type.googleapis.com/google.rpc.BadRequest',
      fieldViolations: [{ field, description }],
    },
  ]);
