import type { NotificationKind } from '@shopbell/shared/api/notifications';
import type { DisplayLanguage, Localized } from '@shopbell/shared/languages';
import type { Letter } from '../integrations/mail/mailer';
import type { Figures, Message } from './entities/notification.entity';

const counted = (count: number, one: string, many: string) =>
  `${count} ${count === 1 ? one : many}`;

function overnight({ reviews, complaints }: Required<Figures>): Localized {
  const ifAny = (text: string) => (complaints > 0 ? text : '');
  return {
    ja: `夜のあいだに口コミが${reviews}件届きました。${ifAny(`うち${complaints}件は苦情の可能性があります。`)}`,
    en:
      `${counted(reviews, 'review', 'reviews')} arrived overnight.` +
      ifAny(` ${counted(complaints, 'looks like a complaint', 'look like complaints')}.`),
    es:
      `Has recibido ${counted(reviews, 'reseña', 'reseñas')} durante la noche.` +
      ifAny(` Hay ${counted(complaints, 'posible queja', 'posibles quejas')}.`),
  };
}

const bodies: Record<NotificationKind, (figures: Required<Figures>) => Localized> = {
  new_review: ({ stars }) => ({
    ja: `星${stars}つの新しい口コミが届きました。`,
    en: `You have a new ${stars}-star review.`,
    es: `Tienes una reseña nueva de ${counted(stars, 'estrella', 'estrellas')}.`,
  }),
  review_flagged: ({ stars }) => ({
    ja: `苦情の可能性がある星${stars}つの口コミが届きました。内容を確認して返信してください。`,
    en: `A ${stars}-star review looks like a complaint and needs your own reply.`,
    es: `Una reseña de ${counted(stars, 'estrella', 'estrellas')} parece una queja y necesita tu respuesta.`,
  }),
  review_below_threshold: ({ stars }) => ({
    ja: `星${stars}つの口コミが届きました。自動返信の対象外のため、返信をお願いします。`,
    en: `Autopilot left a ${stars}-star review for you to answer.`,
    es: `El piloto automático te ha dejado una reseña de ${counted(stars, 'estrella', 'estrellas')} por responder.`,
  }),
  review_worsened: ({ stars }) => ({
    ja: `口コミが編集され、苦情の可能性がある内容（星${stars}つ）になりました。口コミと返信を確認してください。`,
    en: `A review was edited and now looks like a ${stars}-star complaint. Check it and any reply.`,
    es: `Han editado una reseña y ahora parece una queja de ${counted(stars, 'estrella', 'estrellas')}. Revísala, y también tu respuesta si la hay.`,
  }),
  morning_bundle: overnight,
  reply_reminder: ({ reviews }) => ({
    ja: `48時間たっても未返信の口コミが${reviews}件あります。`,
    en: `${counted(reviews, 'review has', 'reviews have')} waited 48 hours for a reply.`,
    es: `${counted(reviews, 'reseña lleva', 'reseñas llevan')} 48 horas sin respuesta.`,
  }),
  reply_rejected: () => ({
    ja: '返信がGoogleに承認されませんでした。修正して、もう一度送信してください。',
    en: 'Google rejected a reply. Edit it and send it again.',
    es: 'Google ha rechazado una respuesta. Edítala y vuelve a enviarla.',
  }),
  backlog_imported: ({ reviews }) => ({
    ja: `これまでの口コミ${reviews}件をGoogleから取り込みました。`,
    en: `${counted(reviews, 'earlier review was', 'earlier reviews were')} imported from Google.`,
    es: `Hemos importado ${counted(reviews, 'reseña anterior', 'reseñas anteriores')} de Google.`,
  }),
  link_broken: () => ({
    ja: 'Googleとの連携が切れました。再連携するまで、口コミの取り込みと返信は止まります。',
    en: 'The Google connection is broken. Reviews and replies are paused until you reconnect.',
    es: 'Se ha perdido la conexión con Google. Las reseñas y respuestas quedan en pausa hasta que reconectes.',
  }),
  link_stalled: () => ({
    ja: 'Googleから口コミを6時間取り込めていません。自動で再試行を続けます。',
    en: 'Reviews could not be read from Google for six hours. Shopbell keeps trying.',
    es: 'Llevamos seis horas sin poder leer las reseñas de Google. Seguimos intentándolo.',
  }),
  link_taken_over: () => ({
    ja: 'ビジネスプロフィールのオーナーが別のお店に連携したため、このお店の連携は解除されました。',
    en: 'The owner of your Google listing connected it to another shop, so this one is disconnected.',
    es: 'El propietario de tu ficha de Google la ha conectado a otro negocio, así que este ha quedado desconectado.',
  }),
  post_failed: () => ({
    ja: '投稿を公開できませんでした。内容を確認して、もう一度お試しください。',
    en: 'A post could not be published. Open it to try again.',
    es: 'No se ha podido enviar una publicación. Ábrela para reintentarlo.',
  }),
  post_rejected: () => ({
    ja: '投稿がGoogleに承認されませんでした。内容を見直してください。',
    en: 'Google rejected a post. Open it to make changes.',
    es: 'Google ha rechazado una publicación. Ábrela para corregirla.',
  }),
  post_awaiting_approval: () => ({
    ja: '新しい投稿の案ができました。確認して承認してください。',
    en: 'A new post is written and waits for your approval.',
    es: 'Hay una publicación nueva pendiente de tu aprobación.',
  }),
  listing_changed: () => ({
    ja: 'Googleがお店の情報を変更しました。受け入れるか、元に戻すかを選んでください。',
    en: 'Google changed your shop’s details. Accept the change or revert it.',
    es: 'Google ha cambiado los datos de tu negocio. Acepta el cambio o reviértelo.',
  }),
};

export const bodyOf = ({ kind, figures }: Message, language: DisplayLanguage): string =>
  bodies[kind]({ stars: 0, reviews: 0, complaints: 0, ...figures })[language];

export const urgentLetter = (shopName: string, news: string): Localized<Letter> => ({
  ja: {
    subject: `Shopbell ${shopName}：対応が必要です`,
    text: `${news}\n\n詳しくは、Shopbellアプリのお知らせをご覧ください。`,
  },
  en: {
    subject: `${shopName} needs your attention in Shopbell`,
    text: `${news}\n\nOpen your notifications in the Shopbell app for the details.`,
  },
  es: {
    subject: `${shopName} necesita tu atención en Shopbell`,
    text: `${news}\n\nAbre tus notificaciones en la aplicación Shopbell para ver los detalles.`,
  },
});
