import { DAY } from '@shopbell/shared/durations';
import type { DisplayLanguage } from '@shopbell/shared/languages';
import { ReplyDraftEntity } from '../../server/src/drafts/entities/reply-draft.entity';
import { ReviewEntity } from '../../server/src/reviews/entities/review.entity';
import { ShopEntity } from '../../server/src/shops/entities/shop.entity';
import type { TestShop } from '../stand-in/client';
import { finishJobs } from '../stand-in/settle';
import type { StandIn } from '../stand-in/stand-in';
import { addTestShop } from '../stand-in/test-shops';
import { forGoogle, pastReviews, waitingReviews, type DatedReview } from './dated-reviews';
import { figuresOf, receiveReviews } from './locations';
import type { ShopStory } from './story';

/** Imports the shop's past, and then lets its waiting reviews arrive as new ones do. */
export async function seedShop(standIn: StandIn, story: ShopStory): Promise<TestShop> {
  const { clock, database } = standIn;
  const { email, phone, shop } = story;
  const linkedAt = clock.before(story.linkedDaysAgo * DAY);
  const past = pastReviews(clock, shop.name, story);

  const seeded = await addTestShop(standIn, {
    ...shop,
    ...figuresOf(clock, shop, story),
    ...story.profile,
    email,
    phone,
    keywords: story.keywords.map(keyword => ({
      ...keyword,
      lang: shop.language,
      createdAt: linkedAt,
    })),
    reviews: past.map(forGoogle),
  });
  await database
    .repository(ShopEntity)
    .update(seeded.shopId, { createdAt: linkedAt, firstLinkedAt: linkedAt });
  const sinceLinking = past.filter(({ createdAt }) => createdAt > linkedAt);
  await markHandled(
    standIn,
    seeded,
    sinceLinking.map(review => judgementOf(review, shop.language)),
  );

  const waiting = waitingReviews(clock, story);
  await receiveReviews(standIn, seeded.shopId, waiting.map(forGoogle));
  await finishJobs(standIn);
  await putInDrafts(standIn, seeded, waiting);
  return seeded;
}

async function putInDrafts(
  { database }: StandIn,
  { shopId }: TestShop,
  reviews: DatedReview[],
): Promise<void> {
  for (const { externalId, lang, draft } of reviews) {
    if (!lang || !draft) continue;
    const { id } = await database.repository(ReviewEntity).findOneByOrFail({ shopId, externalId });
    await database.repository(ReplyDraftEntity).update({ reviewId: id }, { text: draft[lang] });
  }
}

function judgementOf(review: DatedReview, ownerLanguage: DisplayLanguage) {
  const { externalId, lang, translations, praised = [], criticised = [], complaint } = review;
  const isForeign = translations && lang !== ownerLanguage;
  return {
    externalId,
    praised,
    criticised,
    verdict: complaint ? 'complaint' : 'clear',
    complaintReason: complaint?.[ownerLanguage],
    ...(isForeign && { translation: translations[ownerLanguage], translationLang: ownerLanguage }),
  };
}

/** Writes what months of use would have left, which is far quicker than living through them. */
async function markHandled(
  { database }: StandIn,
  { shopId, userId }: TestShop,
  judgements: object[],
): Promise<void> {
  await database.execute(
    `UPDATE reviews SET
       "isBacklog" = false, "arrivedAt" = reviews."createdAt",
       "repliedBy" = 'user', "repliedByUserId" = $2,
       verdict = judged.verdict, "isComplaint" = judged.verdict = 'complaint',
       "complaintReason" = judged."complaintReason",
       praised = judged.praised, criticised = judged.criticised,
       translation = judged.translation, "translationLang" = judged."translationLang"
     FROM jsonb_populate_recordset(NULL::reviews, $3) AS judged
     WHERE reviews."shopId" = $1 AND reviews."externalId" = judged."externalId"`,
    [shopId, userId, JSON.stringify(judgements)],
  );
}
