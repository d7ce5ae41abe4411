import type { Spelling } from '@shopbell/shared/api/keywords';
import type { ReviewTopic } from '@shopbell/shared/api/reviews';
import type { Industry } from '@shopbell/shared/api/shops';
import type { DisplayLanguage, Localized } from '@shopbell/shared/languages';
import type { ListingChanges } from '../fakes/google/state/listing.state';

export type GuestLanguage = DisplayLanguage | 'de' | 'fr' | 'ko' | 'zh-Hant';

/** One sentence in the display languages, and in any other that guests write it in. */
export type Wording = Localized & Partial<Record<GuestLanguage, string>>;

/** Something that guests bring up, and what the owner says to it. */
export interface Subject {
  topic: ReviewTopic;
  remarks: Wording[];
  answer: Wording;
}

export interface Grievance extends Subject {
  reason: Localized;
}

/** The sentences that a shop's reviews and replies are composed from. */
export interface Phrasebook {
  /** How many guests in a hundred write in each language. */
  languages: [GuestLanguage, number][];
  occasions: Wording[];
  praise: Subject[];
  grievances: Grievance[];
}

/** A review that is written out whole, because it is among the first things a visitor sees. */
export interface WrittenReview {
  author: string;
  stars: number;
  /** This and the rest are left out for a rating alone. */
  lang?: GuestLanguage;
  translations?: Wording;
  praised?: ReviewTopic[];
  criticised?: ReviewTopic[];
  complaint?: Localized;
  /** The draft that waits with it, in place of the fake model's plainer one. */
  draft?: Wording;
}

/** What Google has gathered about a location so far. */
export interface Past {
  linkedDaysAgo: number;
  dailyViews: number;
  /** The most searched first. */
  searchTerms: string[];
  phrasebook: Phrasebook;
  /** How many are composed, besides the waiting ones. */
  reviewCount: number;
  waiting: (WrittenReview & { hoursAgo: number })[];
}

export interface ShopStory extends Past {
  email: string;
  shop: {
    name: string;
    industry: Industry;
    language: DisplayLanguage;
    timeZone: string;
    currency: string;
  };
  phone: string;
  /** The rest of its listing on Google, and its menu there. */
  profile: ListingChanges;
  keywords: { text: string; spellings: Spelling[]; usedInReplies?: boolean }[];
}
