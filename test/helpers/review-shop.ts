import { afterEach, beforeEach, onTestFinished, vi } from 'vitest';
import { repliesApi } from '@shopbell/shared/api/replies';
import { reviewsApi } from '@shopbell/shared/api/reviews';
import { finishJobs, runSweeps } from '../../dev/stand-in/settle';
import { Jobs } from '../../server/src/common/jobs/jobs';
import { GoogleReviews } from '../../server/src/integrations/google/google-reviews';
import { ReviewEntity } from '../../server/src/reviews/entities/review.entity';
import { ShopEntity } from '../../server/src/shops/entities/shop.entity';
import { ownStandIn } from './stand-in';

export const numberedReviews = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) => ({ externalId: `r${index}`, stars: 5, ...fields }));

function signal() {
  let fire;
  const fired = new Promise(resolve => (fire = resolve));
  return { fire, fired };
}

/** A stand-in for tests of import and sending. Each test starts with no shop, at the same instant. */
export async function reviewsStandIn() {
  const { api, standIn } = await ownStandIn();
  const { app, clock, database } = standIn;
  const google = app.get(GoogleReviews);
  let publish;

  beforeEach(() => {
    clock.hold(new Date('2026-03-10T03:00:00Z'));
    publish = vi.spyOn(app.get(Jobs), 'publish');
  });

  afterEach(async () => {
    standIn.faults.clear();
    vi.restoreAllMocks();
    await finishJobs(standIn);
    await database.repository(ShopEntity).deleteAll();
  });

  async function shopWith(reviews, options = {}) {
    const shop = await api.addShop({ reviews, ...options });
    const { shopId, owner } = shop;
    await finishJobs(standIn);
    const idOf = async externalId =>
      (await database.repository(ReviewEntity).findOneByOrFail({ shopId, externalId })).id;
    return {
      ...shop,
      idOf,
      detail: async externalId =>
        owner.call(repliesApi.detail, { reviewId: await idOf(externalId) }),
      listed: async (query = {}) =>
        (await owner.call(reviewsApi.list, { shopId, ...query })).items.map(
          item => item.externalId,
        ),
      summary: () => owner.call(reviewsApi.summary, { shopId }),
      refresh: () => owner.call(reviewsApi.refresh, { shopId }),
      changeAtGoogle: (...changes) => api.changeGoogle(shopId, { reviews: changes }),
      written: async () => (await api.readGoogle(shopId)).replyWrites.map(write => write.comment),
    };
  }

  /** Unlike `settle`, this asks Google only for what the schedule says is due. */
  async function passTime(milliseconds) {
    clock.hold(clock.after(milliseconds));
    await runSweeps(standIn);
  }

  const published = kind =>
    publish.mock.calls.flatMap(([event, ...batch]) => (event === kind ? batch : []));

  /** Collects the addresses of the review requests that reach Google from now on. */
  function watchRequests() {
    const urls = [];
    const note = ({ url }) => url.includes('/reviews') && urls.push(url);
    standIn.google.server.server.on('request', note);
    onTestFinished(() => void standIn.google.server.server.off('request', note));
    return urls;
  }

  /** Lets the next such call reach Google, and keeps its answer back until `release`. */
  function holdAnswer(method) {
    const [answered, released] = [signal(), signal()];
    vi.spyOn(google, method).mockImplementationOnce(async (...args) => {
      const answer = await GoogleReviews.prototype[method].apply(google, args);
      answered.fire();
      await released.fired;
      return answer;
    });
    return { answered: answered.fired, release: released.fire };
  }

  return { api, standIn, google, shopWith, passTime, published, watchRequests, holdAnswer };
}
