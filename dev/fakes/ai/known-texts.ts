import type { ReviewTopic } from '@shopbell/shared/api/reviews';
import type { Localized, TextLanguage } from '@shopbell/shared/languages';

export type Translations = Partial<Record<TextLanguage, string>>;

/** A review or a reply, or a sentence of one, that the fake understands because it was told. */
export interface KnownText {
  /** The same words in each language, the original included. */
  translations: Translations;
  praised?: ReviewTopic[];
  criticised?: ReviewTopic[];
  /** Why it is a complaint. Left out if it is none. */
  complaint?: Localized;
}

export class KnownTexts {
  private readonly byWording = new Map<string, KnownText>();

  add(...texts: KnownText[]): void {
    for (const known of texts) {
      for (const wording of Object.values(known.translations)) {
        if (wording) this.byWording.set(wording, known);
      }
    }
  }

  /** Cuts a text into its known parts, the longest first, and the unknown stretches between. */
  split(text: string): (KnownText | string)[] {
    const [longest] = [...this.byWording]
      .filter(([wording]) => text.includes(wording))
      .sort(([a], [b]) => b.length - a.length);
    if (!longest) return text ? [text] : [];
    const [wording, known] = longest;
    const start = text.indexOf(wording);
    const after = text.slice(start + wording.length);
    return [...this.split(text.slice(0, start)), known, ...this.split(after)];
  }
}
