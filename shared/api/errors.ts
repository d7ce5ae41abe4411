import type { Localized } from '../languages';

/** The body of every error answer. `message` and `fields` are in the caller's language. */
export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
  /** What the app needs in order to recover, such as the newer draft behind a conflict. */
  details?: unknown;
}

export interface ErrorKind {
  code: string;
  status: number;
  message: Localized;
}

export function defineErrors<Code extends string>(
  kinds: Record<Code, Localized & { status: number }>,
): Record<Code, ErrorKind> {
  const entries = Object.entries<Localized & { status: number }>(kinds).map(
    ([code, { status, ...message }]) => [code, { code, status, message }],
  );
  return Object.fromEntries(entries) as Record<Code, ErrorKind>;
}

export const commonErrors = defineErrors({
  bad_request: {
    status: 400,
    ja: 'リクエストを読み取れませんでした。',
    en: 'The request could not be read.',
    es: 'No se ha podido leer la solicitud.',
  },
  unauthenticated: {
    status: 401,
    ja: 'もう一度ログインしてください。',
    en: 'Please log in again.',
    es: 'Vuelve a iniciar sesión.',
  },
  not_permitted: {
    status: 403,
    ja: 'この操作を行う権限がありません。',
    en: 'You are not permitted to do this.',
    es: 'No tienes permiso para hacer esto.',
  },
  not_found: {
    status: 404,
    ja: '見つかりませんでした。',
    en: 'This could not be found.',
    es: 'No se ha encontrado.',
  },
  too_large: {
    status: 413,
    ja: '送信するデータが大きすぎます。',
    en: 'This is too large to send.',
    es: 'Es demasiado grande para enviarlo.',
  },
  invalid_input: {
    status: 422,
    ja: '入力内容をご確認ください。',
    en: 'Please check what you entered.',
    es: 'Revisa los datos introducidos.',
  },
  rate_limited: {
    status: 429,
    ja: '操作の回数が多すぎます。しばらく待ってからお試しください。',
    en: 'Too many attempts. Wait a while and try again.',
    es: 'Demasiados intentos. Espera un poco y vuelve a probar.',
  },
  internal: {
    status: 500,
    ja: 'サーバーで問題が発生しました。もう一度お試しください。',
    en: 'Something went wrong on our side. Please try again.',
    es: 'Algo ha fallado por nuestra parte. Vuelve a intentarlo.',
  },
  mail_failed: {
    status: 502,
    ja: 'メールを送信できませんでした。アドレスを確認して、もう一度お試しください。',
    en: 'The e-mail could not be sent. Check the address and try again.',
    es: 'No se ha podido enviar el correo. Revisa la dirección y vuelve a intentarlo.',
  },
  mail_not_configured: {
    status: 503,
    ja: 'このサーバーではメールが設定されていません。運営者にお問い合わせください。',
    en: 'E-mail is not set up on this server. Please contact its operator.',
    es: 'El correo no está configurado en este servidor. Contacta con quien lo administra.',
  },
});
