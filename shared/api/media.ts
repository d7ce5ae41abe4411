import { get, upload } from './endpoint';
import { defineErrors } from './errors';

export const imageLimits = { megabytes: 15, megapixels: 50, shortestSide: 250, longestSide: 1600 };

export interface StoredImage {
  id: string;
  url: string;
}

export const mediaApi = {
  /** For a post. It becomes a JPEG that Google accepts. */
  addPhoto: upload('/shops/:shopId/images').creates<StoredImage>(),
  /** For the skin of the caller's agency. It keeps its transparency. */
  addArtwork: upload('/agency/images').creates<StoredImage>(),
  /** Public, since Google fetches it. The id is random. */
  read: get('/images/:imageId').returns<unknown>(),
};

const { megabytes, megapixels, shortestSide } = imageLimits;

export const mediaErrors = defineErrors({
  image_too_heavy: {
    status: 413,
    ja: `${megabytes}MB以下の画像を選んでください。`,
    en: `Choose a picture of ${megabytes} MB or less.`,
    es: `Elige una imagen de ${megabytes} MB como máximo.`,
  },
  image_too_large: {
    status: 422,
    ja: `${megapixels * 100}万画素以下の画像を選んでください。`,
    en: `Choose a picture of ${megapixels} megapixels or less.`,
    es: `Elige una imagen de ${megapixels} megapíxeles como máximo.`,
  },
  image_too_small: {
    status: 422,
    ja: `写真が小さすぎるか、細長すぎます。Googleでは縦横とも${shortestSide}ピクセル以上が必要です。`,
    en: `This photo is too small or too narrow. Google needs at least ${shortestSide} pixels each way.`,
    es: `La foto es demasiado pequeña o estrecha. Google pide al menos ${shortestSide} píxeles por lado.`,
  },
  not_a_photo: {
    status: 422,
    ja: 'このファイルは画像として読み込めません。JPEG、PNG、WebPのいずれかを選んでください。',
    en: 'This file can’t be read as a photo. Choose a JPEG, PNG or WebP.',
    es: 'Este archivo no se puede leer como foto. Elige un JPEG, PNG o WebP.',
  },
  image_gone: {
    status: 422,
    ja: 'この画像は使えなくなりました。もう一度選んでください。',
    en: 'This picture is no longer available. Choose it again.',
    es: 'Esta imagen ya no está disponible. Vuelve a elegirla.',
  },
});
