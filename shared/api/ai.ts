import type { Localized } from '../languages';
import { defineErrors, type ErrorKind } from './errors';

export const aiErrors = defineErrors({
  ai_unavailable: {
    status: 502,
    ja: 'AIに接続できませんでした。しばらくしてからもう一度お試しください。',
    en: 'The AI could not be reached. Try again in a moment.',
    es: 'No se ha podido conectar con la IA. Vuelve a intentarlo en un momento.',
  },
  ai_rejected: {
    status: 502,
    ja: 'AIサービスがリクエストを受け付けませんでした。設定や利用枠について運営者にお問い合わせください。',
    en: 'The AI service turned the request down. Ask this server’s operator to check its settings and quota.',
    es: 'El servicio de IA ha rechazado la solicitud. Pide a quien administra el servidor que revise su configuración y su cuota.',
  },
  ai_cut_off: {
    status: 502,
    ja: 'AIの回答が途中で切れました。もう一度お試しください。',
    en: 'The AI’s answer was cut off. Please try again.',
    es: 'La respuesta de la IA ha quedado cortada. Vuelve a intentarlo.',
  },
  ai_unusable: {
    status: 502,
    ja: 'AIから使える回答が得られませんでした。もう一度お試しください。',
    en: 'The AI gave no usable answer. Please try again.',
    es: 'La IA no ha dado una respuesta válida. Vuelve a intentarlo.',
  },
  ai_not_configured: {
    status: 503,
    ja: 'このサーバーではAIが設定されていません。運営者にお問い合わせください。',
    en: 'AI is not set up on this server. Please contact its operator.',
    es: 'La IA no está configurada en este servidor. Contacta con quien lo administra.',
  },
  ai_timeout: {
    status: 504,
    ja: 'AIの応答に時間がかかりすぎました。もう一度お試しください。',
    en: 'The AI took too long to answer. Please try again.',
    es: 'La IA ha tardado demasiado en responder. Vuelve a intentarlo.',
  },
});

/** The AI's text kept failing a check, which `details.check` names. */
export const checksFailed = (reason: Localized): ErrorKind => ({
  code: 'ai_checks_failed',
  status: 502,
  message: {
    ja: `AIの文章は、${reason.ja}ため使用しませんでした。もう一度お試しください。`,
    en: `The AI’s text was not used, because ${reason.en}. Please try again.`,
    es: `No se ha usado el texto de la IA porque ${reason.es}. Vuelve a intentarlo.`,
  },
});
