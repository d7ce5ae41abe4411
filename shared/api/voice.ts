import { ChoiceField, FlagField, TextField, TextListField } from '../input/fields';
import { get, post, put } from './endpoint';
import { keywordLevels, type KeywordLevel } from './shops';

export const tones = ['friendly', 'polite', 'formal'] as const;
export const replyLengths = ['short', 'medium', 'long'] as const;

/** How a shop's replies sound. The keyword amount is the shop's own `keywordLevel`. */
export class Voice {
  @ChoiceField(tones) tone!: (typeof tones)[number];
  @ChoiceField(replyLengths) length!: (typeof replyLengths)[number];
  @TextField({ max: 100, mayBeEmpty: true }) signature!: string;
  @FlagField() useReviewerName!: boolean;
  /** What replies may mention, such as "the terrace opens in May". */
  @TextListField({ most: 20, max: 200 }) facts!: string[];
  @TextListField({ most: 50, max: 50 }) avoidWords!: string[];
}

export class SampleRequestInput {
  @ChoiceField(keywordLevels) keywordLevel!: KeywordLevel;
}

export interface SampleReply {
  reviewText: string;
  stars: number;
  text: string;
}

export const voiceApi = {
  read: get('/shops/:shopId/voice').returns<Voice>(),
  save: put('/shops/:shopId/voice', Voice).returns<Voice>(),
  /** A reply in the saved voice at the given keyword amount. It is neither stored nor sent. */
  sample: post('/shops/:shopId/voice/sample', SampleRequestInput).returns<SampleReply>(),
};
