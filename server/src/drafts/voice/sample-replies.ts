import { Injectable } from '@nestjs/common';
import type { KeywordLevel } from '@shopbell/shared/api/shops';
import type { SampleReply } from '@shopbell/shared/api/voice';
import { spellingsOf } from '@shopbell/shared/keywords/matcher';
import {
  matchDisplayLanguage,
  type DisplayLanguage,
  type Localized,
  type TextLanguage,
} from '@shopbell/shared/languages';
import { Clock } from '../../common/clock';
import { KeywordsService } from '../../keywords/keywords.service';
import { ReplyWriter } from '../writing/reply-writer';

const sampleReviews: Localized = {
  ja: '初めて伺いました。スタッフの方がとても親切で、気持ちよく過ごせました。また利用したいです。',
  en: 'My first time here. The staff were very kind and made me feel welcome. I will be back.',
  es: 'Era mi primera vez. El personal fue muy amable y me sentí muy a gusto. Volveré.',
};

@Injectable()
export class SampleReplies {
  constructor(
    private readonly clock: Clock,
    private readonly keywords: KeywordsService,
    private readonly writer: ReplyWriter,
  ) {}

  async write(shopId: string, level: KeywordLevel, reader: DisplayLanguage): Promise<SampleReply> {
    const lang = await this.languageThatShowsKeywords(shopId, reader);
    const review = {
      shopId,
      lang,
      stars: 5,
      text: sampleReviews[matchDisplayLanguage(lang) ?? reader],
      author: '',
      isComplaint: false,
      praised: [],
      criticised: [],
      createdAt: this.clock.now(),
    };
    const { text } = await this.writer.write(review, { sampleOf: level });
    return { reviewText: review.text, stars: review.stars, text };
  }

  /** The reader's own, unless no keyword is spelled in it. */
  private async languageThatShowsKeywords(
    shopId: string,
    reader: DisplayLanguage,
  ): Promise<TextLanguage> {
    const languages = (await this.keywords.ofShop(shopId))
      .filter(({ usedInReplies }) => usedInReplies)
      .flatMap(keyword => spellingsOf(keyword).map(({ lang }) => lang));
    return languages.includes(reader) ? reader : (languages[0] ?? reader);
  }
}
