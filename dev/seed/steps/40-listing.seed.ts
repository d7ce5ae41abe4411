import { addDays } from '@shopbell/shared/numbers/calendar';
import { MenuItemEntity } from '../../../server/src/listing/entities/menu-item.entity';
import { ListingFacts } from '../../../server/src/listing/listing-facts';
import { ListingSyncJobs } from '../../../server/src/listing/sync/listing-sync.jobs';
import { locationOf } from '../../stand-in/shop-locations';
import type { SeedStep } from '../seed';

export const step: SeedStep = async (standIn, { kyoto: { shopId } }) => {
  const { app, database, google } = standIn;
  const today = await app.get(ListingFacts).today(shopId);
  const specialDays = [
    { date: addDays(today, 12), closed: true, periods: [] },
    { date: addDays(today, 27), closed: false, periods: [{ open: '18:00', close: '02:00' }] },
  ];
  google.writeState(await locationOf(standIn, shopId), {
    listing: { specialDays },
    googleEdits: { phone: '075-555-0124' },
  });
  await app.get(ListingSyncJobs).refresh(shopId);
  await database.repository(MenuItemEntity).insert({
    shopId,
    name: '柚子塩ラーメン',
    price: 1050,
    currency: 'JPY',
    description: '季節限定',
  });
};
