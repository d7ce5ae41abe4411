import type { NewShopInput } from '@shopbell/shared/api/shops';
import { matchDisplayLanguage, type DisplayLanguage } from '@shopbell/shared/languages';
import { AgencyEntity } from '../../server/src/accounts/entities/agency.entity';
import { KeywordEntity } from '../../server/src/keywords/entities/keyword.entity';
import { presumeLanguage } from '../../server/src/keywords/keyword-language';
import { ShopEntity } from '../../server/src/shops/entities/shop.entity';
import { ShopsService } from '../../server/src/shops/shops.service';
import type { TestShop } from './client';
import { linkShop, locationOf } from './shop-locations';
import type { StandIn } from './stand-in';
import { addTestUser } from './test-users';

export interface TestShopOptions extends Partial<NewShopInput> {
  email?: string;
  /** An earlier test shop's owner, who then has both, under the new shop's address. */
  ownerId?: string;
  /** The owner's. By default the shop's language, or English if the app lacks it. */
  displayLanguage?: DisplayLanguage;
  keywords?: (string | (Partial<KeywordEntity> & { text: string }))[];
  agency?: boolean;
  /** The rest is for the files in `fakes/google/state/`. */
  [googleState: string]: unknown;
}

/** A new owner with a shop that is set up, linked and imported. */
export async function addTestShop(
  standIn: StandIn,
  options: TestShopOptions = {},
): Promise<TestShop> {
  const { email, language = 'ja', keywords = [], revoked } = options;
  const { displayLanguage = matchDisplayLanguage(language) ?? 'en' } = options;
  const owner = await addTestUser(standIn, {
    id: options.ownerId,
    language: displayLanguage,
    ...(email && { email }),
  });
  const agency = options.agency ? await addAgency(standIn, displayLanguage) : undefined;

  const shop = await standIn.app
    .get(ShopsService)
    .create(owner.userId, shopInput({ ...options, language }), agency?.id);
  await standIn.database.repository(ShopEntity).update(shop.id, { setupComplete: true });
  await addKeywords(standIn, shop, keywords);

  const location = await locationOf(standIn, shop.id, () => options);
  await linkShop(standIn, shop.id);
  // Only now is there a grant to revoke.
  standIn.google.writeState(location, { revoked });
  return { ...owner, shopId: shop.id, agencyToken: agency?.token };
}

function shopInput({
  name = 'Suzuya',
  industry = 'restaurant',
  timeZone = 'Asia/Tokyo',
  currency = 'JPY',
  language,
}: TestShopOptions): NewShopInput {
  return { name, industry, timeZone, currency, language };
}

async function addAgency(standIn: StandIn, language: DisplayLanguage) {
  const { id } = await standIn.database
    .repository(AgencyEntity)
    .save({ name: 'Test Agency', createdAt: standIn.clock.now() });
  const { token } = await addTestUser(standIn, { role: 'agency', agencyId: id, language });
  return { id, token };
}

async function addKeywords(
  { database, clock }: StandIn,
  shop: ShopEntity,
  keywords: NonNullable<TestShopOptions['keywords']>,
): Promise<void> {
  await database.repository(KeywordEntity).save(
    keywords
      .map(keyword => (typeof keyword === 'string' ? { text: keyword } : keyword))
      .map((keyword, index) => ({
        shopId: shop.id,
        lang: presumeLanguage(keyword.text, shop.language),
        createdAt: clock.before(keywords.length - index),
        ...keyword,
      })),
  );
}
