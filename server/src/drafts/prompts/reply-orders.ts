import type { Rewrite } from '@shopbell/shared/api/drafts';
import type { Voice } from '@shopbell/shared/api/voice';
import { languageName, section, type Rule } from '../../integrations/ai/prompt';
import type { Approach } from '../writing/approach';
import type { ReplyBrief } from '../writing/reply-brief';
import { NAME_TOKEN } from '../writing/reviewer-name';
import { registers, tones } from './manner';

export const approaches: Record<Approach, string> = {
  thanks: 'Respond to the one thing that they liked most, and thank them.',
  mixed:
    'This review is mixed. Apologise for the main thing that fell short, and thank them. Promise nothing.',
  apology:
    'This is a complaint. Apologise for the very thing that they name, with no excuses. Promise nothing.',
  thanksForRating:
    'They left a high rating and no text. Thank them for the rating and hope to see them again, and do not guess what they had or liked.',
  regretForRating:
    'They left a low or middling rating and no text. Say briefly that you are sorry not to have done better and would welcome hearing why. Do not guess what went wrong.',
};

export const lengths: Record<Voice['length'], string> = {
  short: 'one or two short sentences',
  medium: 'two or three short sentences',
  long: 'three to five sentences, or fewer if the review says little',
};

export const rewrites: Record<Rewrite, string> = {
  shorter: 'Make it half as long. Keep its main point and any apology.',
  warmer: 'It sounds too cold. Paraphrase it with more feeling, beginning with other words.',
  formal: `It sounds too casual. ${tones.formal} Paraphrase it so, beginning with other words.`,
};

export const SAY_IT_IS_LATE =
  'We have left this review unanswered for over a month. First apologise for our late reply.';
export const USE_THE_NAME = `Address them once as ${NAME_TOKEN}.`;

const CLINIC_PRIVACY =
  'This is a clinic, so you are shown only the review’s topics. Never confirm that the reviewer visited or is a patient, and never promise a result. Thank them for their comments and speak only of how the clinic aims to care for everyone.';

function keywordOrder({ keywords, shop, isSample }: ReplyBrief): string {
  const which = `${keywords.length === 1 ? 'the phrase' : 'each phrase'} in \`toRecommend\``;
  const order =
    shop.industry === 'clinic'
      ? `End by saying that everyone is welcome to ask about ${which}`
      : `End by inviting them to try ${which} next time`;
  return `${order}, spelled exactly as given${isSample ? '' : ', unless that would be out of place'}.`;
}

const forNewReply = (brief: ReplyBrief): Rule[] => [
  brief.isLate && SAY_IT_IS_LATE,
  approaches[brief.approach],
  tones[brief.tone],
  brief.keywords.length > 0 && keywordOrder(brief),
  brief.mayUseName ? USE_THE_NAME : 'Do not address them by name.',
  `Write ${lengths[brief.length]}, in ${languageName(brief.language)} only.`,
];

const forRevision = ({ rewrite, draft, ownerRequest, language }: ReplyBrief): Rule[] => [
  'Keep its facts, and any of `toRecommend` in it.',
  draft?.includes('{{') && 'Keep the tokens in double braces as they are.',
  `Write the whole revised reply, in ${languageName(language)} only.`,
  rewrite && rewrites[rewrite],
  ownerRequest && 'Make only the change that the owner asks for in `ownerRequest`.',
];

/** What is particular to one reply. It follows the data, where a model heeds it most. */
export const ordersFor = (brief: ReplyBrief): string =>
  section(brief.draft ? 'Revise `draft`' : 'Reply to `review`', [
    brief.shop.industry === 'clinic' && CLINIC_PRIVACY,
    registers[brief.language],
    ...(brief.draft ? forRevision(brief) : forNewReply(brief)),
  ]);
