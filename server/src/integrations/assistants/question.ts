import type { Settings } from '../../common/config/settings';

/** What a customer might ask, and where they are. */
export interface Question {
  text: string;
  city: string;
  /** Two letters. */
  country?: string;
  timezone: string;
}

/** Gives an empty text for an answer that was cut off, filtered or refused. */
export type Ask = (question: Question, signal: AbortSignal) => Promise<string>;

/** Gives undefined where the assistant's settings are missing. */
export type Connect = (settings: Settings) => Ask | undefined;
