import { weekdays } from '@shopbell/shared/listing/hours';
import type { ShopStory } from '../story';

export const profile: ShopStory['profile'] = {
  listing: {
    description:
      'Café Almendro es una cafetería de barrio en La Latina. Servimos café de especialidad, tarta de queso casera y brunch los fines de semana. La terraza abre todo el año y los perros son bienvenidos.',
    website: 'https://almendro.example',
    hours: weekdays.map(weekday => ({
      weekday,
      open: weekday > 5 ? '09:30' : '08:00',
      close: '20:00',
    })),
  },
  menu: [
    { name: 'Flat white', price: 320 },
    { name: 'Tarta de queso', price: 550, description: 'Casera, horneada cada mañana' },
    { name: 'Brunch', price: 1600, description: 'Sábados y domingos' },
  ],
};
