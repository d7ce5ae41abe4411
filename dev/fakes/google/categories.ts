import { matchDisplayLanguage, type Localized } from '@shopbell/shared/languages';

const names = {
  restaurant: { ja: '飲食店', en: 'Restaurant', es: 'Restaurante' },
  ramen_restaurant: { ja: 'ラーメン屋', en: 'Ramen restaurant', es: 'Restaurante de ramen' },
  izakaya_restaurant: { ja: '居酒屋', en: 'Izakaya restaurant', es: 'Restaurante izakaya' },
  cafe: { ja: 'カフェ・喫茶', en: 'Cafe', es: 'Cafetería' },
  bakery: { ja: 'ベーカリー', en: 'Bakery', es: 'Panadería' },
  bar: { ja: 'バー', en: 'Bar', es: 'Bar' },
  service_establishment: {
    ja: 'サービス業',
    en: 'Service establishment',
    es: 'Empresa de servicios',
  },
  hair_salon: { ja: '美容院', en: 'Hair salon', es: 'Peluquería' },
  nail_salon: { ja: 'ネイルサロン', en: 'Nail salon', es: 'Salón de manicura' },
  massage_spa: { ja: 'マッサージ店', en: 'Massage spa', es: 'Centro de masajes' },
  medical_clinic: { ja: '診療所', en: 'Medical clinic', es: 'Clínica' },
  gym: { ja: 'スポーツジム', en: 'Gym', es: 'Gimnasio' },
  store: { ja: '店舗', en: 'Store', es: 'Tienda' },
  hotel: { ja: 'ホテル', en: 'Hotel', es: 'Hotel' },
} satisfies Record<string, Localized>;

export type CategoryKey = keyof typeof names;

export const wireCategory = (key: CategoryKey, language: string) => ({
  name: `categories/gcid:${key}`,
  displayName: names[key][matchDisplayLanguage(language) ?? 'en'],
});

export const categoriesIn = (language: string) =>
  (Object.keys(names) as CategoryKey[]).map(key => wireCategory(key, language));
