import moment from 'moment-timezone';
import type { PostState } from '@shopbell/shared/api/posts';
import { encodePhoto } from '../../../server/src/media/encode';
import { ImageStore } from '../../../server/src/media/image-store';
import { withHeadline } from '../../../server/src/posts/illustrations/headline';
import { PostStore } from '../../../server/src/posts/post-store';
import { PostMirror } from '../../../server/src/posts/publishing/post-mirror';
import { shopfront } from '../../fakes/ai/shopfront';
import { locationOf } from '../../stand-in/shop-locations';
import type { StandIn } from '../../stand-in/stand-in';
import type { SeedStep } from '../seed';

type Texts = Record<Exclude<PostState, 'publishing' | 'failed'> | 'headline', string>;

const kyotoTexts: Texts = {
  headline: '毎朝、店内で製麺しています',
  draft:
    '平日の14時以降は、並ばずにご案内できることが多いです。遅めのお昼に、ゆっくりお召し上がりください。',
  scheduled:
    '今週末は、柚子を効かせた塩らーめんを数量限定でご用意します。自家製餃子とご一緒にどうぞ。',
  published:
    '当店の麺は、毎朝店内で打っています。その日の湿度に合わせて水の量を変えた、打ちたての香りをお楽しみください。',
  rejected: '団体でのご予約を承ります。お電話（075-000-0000）でお問い合わせください。',
  external: '券売機で交通系ICカードが使えるようになりました。',
};

const madridTexts: Texts = {
  headline: 'Terraza abierta todo el año',
  draft:
    '¿Sales de paseo con tu perro? Aquí es bienvenido, y siempre tiene un cuenco de agua esperándole.',
  scheduled:
    'Este fin de semana estrenamos carta de temporada. Ven a probarla y cuéntanos qué te parece.',
  published:
    'Nuestra terraza abre todo el año, con sombra en verano y mantas en invierno. Te guardamos un sitio.',
  rejected: 'Ya aceptamos reservas para grupos. Llámanos al 910 000 000.',
  external: 'Ya puedes pagar con el móvil en todas las mesas.',
};

async function addPosts(standIn: StandIn, shopId: string, texts: Texts, picture: Buffer) {
  const { app, clock, google } = standIn;
  const store = app.get(PostStore);
  const location = await locationOf(standIn, shopId);
  const inDays = (days: number) =>
    moment.tz(clock.now(), location.timeZone).add(days, 'days').hour(11).startOf('hour').toDate();
  const post = (state: keyof Texts & PostState, days: number) => ({
    shopId,
    state,
    text: texts[state],
    createdAt: inDays(days),
  });
  const atGoogle = (state: keyof Texts, days: number) => ({
    externalId: state,
    summary: texts[state],
    createdAt: inDays(days),
  });

  const { id: imageId } = await app
    .get(ImageStore)
    .add({ shopId }, await encodePhoto(await withHeadline(picture, texts.headline)));
  await store.add(post('draft', -1));
  await store.add({ ...post('scheduled', -2), scheduledAt: inDays(2) });
  const published = await store.add({
    ...post('published', -4),
    externalId: 'published',
    imageId,
    imageKind: 'illustration',
  });
  await store.keepImages(published, imageId);
  await store.add({ ...post('rejected', -9), externalId: 'rejected', error: 'rejected' });

  google.writeState(location, {
    posts: [
      atGoogle('external', -16),
      { ...atGoogle('rejected', -9), state: 'REJECTED' },
      atGoogle('published', -4),
    ],
  });
  await app.get(PostMirror).sync({ shopId });
}

export const step: SeedStep = async (standIn, { kyoto, madrid }) => {
  const picture = await shopfront();
  await Promise.all([
    addPosts(standIn, kyoto.shopId, kyotoTexts, picture),
    addPosts(standIn, madrid.shopId, madridTexts, picture),
  ]);
};
