import { encodeArtwork } from '../../../server/src/media/encode';
import { ImageStore } from '../../../server/src/media/image-store';
import { ShopsService } from '../../../server/src/shops/shops.service';
import { SkinsService } from '../../../server/src/skins/skins.service';
import { drawBanner, drawLogo } from '../artwork';
import type { SeedStep } from '../seed';

export const step: SeedStep = async ({ app }, { madrid }) => {
  const { agencyId } = await app.get(ShopsService).get(madrid.shopId);
  if (!agencyId) throw new Error('The café in Madrid must have its agency by now');
  const store = async (file: Buffer) =>
    (await app.get(ImageStore).add({ agencyId }, await encodeArtwork(file))).id;

  await app.get(SkinsService).save(agencyId, {
    colors: { brand: '#1F6350', background: '#F7F5EA', text: '#16241F' },
    logoId: await store(await drawLogo()),
    subtitle: 'Tu negocio, en el mapa',
    notices: ['Te atendemos de lunes a viernes, de 9:00 a 18:00.'],
    links: ['https://www.instagram.com/', 'https://www.facebook.com/'],
    bannerIds: [await store(await drawBanner())],
  });
};
