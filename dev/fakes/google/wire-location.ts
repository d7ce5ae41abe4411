import { matchDisplayLanguage, type Localized } from '@shopbell/shared/languages';
import type { FakeLocation } from './directory';

const addresses: Localized<object> = {
  ja: { regionCode: 'JP', administrativeArea: '京都府', addressLines: ['京都市中京区鈴屋町12-3'] },
  en: { regionCode: 'GB', locality: 'Bristol', addressLines: ['12 Bell Lane'] },
  es: { regionCode: 'ES', locality: 'Madrid', addressLines: ['Calle de la Campanilla, 12'] },
};

export function wireLocation({ id, title, language, verified }: FakeLocation) {
  const languageCode = matchDisplayLanguage(language) ?? 'en';
  const placeId = `ChIJ${id}`;
  return {
    name: `locations/${id}`,
    title,
    storefrontAddress: { languageCode, ...addresses[languageCode] },
    metadata: {
      placeId,
      mapsUri: `https://maps.google.com/maps?cid=${id}`,
      newReviewUri: `https://search.google.com/local/writereview?placeid=${placeId}`,
      hasVoiceOfMerchant: verified || undefined,
    },
  };
}
