import { Injectable } from '@nestjs/common';
import { Database } from '../../common/database/database';
import { ReviewEntity } from '../../reviews/entities/review.entity';
import { ReplyDraftEntity } from '../entities/reply-draft.entity';
import { callsForApology, type Mood } from '../writing/approach';
import { anonymise } from '../writing/reviewer-name';
import { unsigned } from './signature';

/** Each list is newest first, without names or signatures. */
export interface PastReplies {
  sent: string[];
  /** Drafts that may soon be published beside the next one. */
  waiting: string[];
  /** Published replies that a person wrote or edited, here or on Google. */
  ownersOwn: string[];
  /** Which of all these answer an unhappy reviewer. */
  apologies: Set<string>;
}

interface AddressedText {
  text: string;
  author: string;
}

type PastReply = AddressedText & Mood;

const textsOf = (replies: PastReply[]) => replies.map(({ text }) => text);

const REMEMBERED = { sent: 20, waiting: 5, ownersOwn: 20 };

const BY_A_PERSON = `review.repliedBy IS NULL
  OR (review.repliedBy = 'user' AND (draft.edited OR draft.text IS DISTINCT FROM review.replyText))`;

/** A reply's own wording: what is left without its addressee and its signature. */
export const bareReply = ({ text, author }: AddressedText, signature: string): string =>
  anonymise(unsigned(text, signature), author);

@Injectable()
export class ReplyHistory {
  constructor(private readonly database: Database) {}

  async of(shopId: string, signature: string): Promise<PastReplies> {
    const queries = [
      this.published(shopId).limit(REMEMBERED.sent),
      this.drafted(shopId).limit(REMEMBERED.waiting),
      this.published(shopId).andWhere(`(${BY_A_PERSON})`).limit(REMEMBERED.ownersOwn),
    ];
    const found = await Promise.all(queries.map(query => query.getRawMany<PastReply>()));
    const lists = found.map(replies =>
      replies.map(reply => ({ ...reply, text: bareReply(reply, signature) })),
    );
    const [sent = [], waiting = [], ownersOwn = []] = lists.map(textsOf);
    const apologies = new Set(textsOf(lists.flat().filter(callsForApology)));
    return { sent, waiting, ownersOwn, apologies };
  }

  private published(shopId: string) {
    return this.reviewsOf(shopId)
      .addSelect('review.replyText', 'text')
      .andWhere('review.answered')
      .orderBy('review.repliedAt', 'DESC', 'NULLS LAST')
      .addOrderBy('review.createdAt', 'DESC');
  }

  private drafted(shopId: string) {
    return this.reviewsOf(shopId)
      .addSelect('draft.text', 'text')
      .andWhere("NOT review.answered AND draft.text <> ''")
      .orderBy('draft.updatedAt', 'DESC')
      .addOrderBy('review.createdAt', 'DESC');
  }

  private reviewsOf(shopId: string) {
    return this.database
      .repository(ReviewEntity)
      .createQueryBuilder('review')
      .leftJoin(ReplyDraftEntity, 'draft', 'draft.reviewId = review.id')
      .select('review.author', 'author')
      .addSelect('review.stars', 'stars')
      .addSelect('review.isComplaint', 'isComplaint')
      .where('review.shopId = :shopId AND review.deletedAt IS NULL', { shopId });
  }
}
