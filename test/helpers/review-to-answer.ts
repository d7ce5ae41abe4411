import { repliesApi } from '@shopbell/shared/api/replies';
import { ReplyWriteEntity } from '../../server/src/replies/entities/reply-write.entity';
import { ReplySender } from '../../server/src/replies/reply-sender';

export const THANKS = 'Merci beaucoup, à bientôt !';

/** A shop with one French review, and the ways to answer it. Takes what `reviewsStandIn` gives. */
export async function reviewToAnswer({ standIn, shopWith }, fields = {}) {
  const externalId = 'fr';
  const shop = await shopWith([{ externalId, stars: 4, comment: 'Très bon bouillon.', ...fields }]);
  const reviewId = await shop.idOf(externalId);
  const calling =
    endpoint =>
    (input = {}, caller = shop.owner) =>
      caller.attempt(endpoint, { reviewId, text: THANKS, ...input });
  return {
    ...shop,
    reviewId,
    detail: () => shop.detail(externalId),
    changeAtGoogle: changes => shop.changeAtGoogle({ externalId, ...changes }),
    send: calling(repliesApi.send),
    edit: calling(repliesApi.edit),
    remove: calling(repliesApi.remove),
    sendAsAutopilot: (order = {}) =>
      standIn.app.get(ReplySender).carryOut({
        reviewId,
        action: 'send',
        text: 'Merci de votre visite.',
        repliedBy: 'autopilot',
        repliedByUserId: null,
        ...order,
      }),
    logged: () =>
      standIn.database
        .repository(ReplyWriteEntity)
        .find({ where: { reviewId }, order: { createdAt: 'ASC' } }),
  };
}
