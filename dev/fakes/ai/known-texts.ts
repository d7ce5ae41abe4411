import type { ReviewTopic } from '@shopbell/shared/api/reviews';
import type { Localized, TextLanguage } from '@shopbell/shared/languages';

export type Translations = Partial<Record<TextLanguage, string>>;

/** A review or a reply, or a sentence of one, that the fake understands because it was told. */
interface KnownText {
  /** The same words in each language, the original included. */
  translations: Translations;
  praised?: ReviewTopic[];
  criticised?: ReviewTopic[];
  /** Why it is a complaint. Left out if it is none. */
  complaint?: Localized;
}

interface TextPart {
  wording: string;
  known?: KnownText;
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

  find(wording: string): KnownText | undefined {
    return this.byWording.get(wording);
  }

  /** Cuts a text into its known parts, the longest first, and the unknown stretches between. */
  split(text: string): TextPart[] {
    const [wording] = [...this.byWording.keys()]
      .filter(candidate => text.includes(candidate))
      .sort((one, other) => other.length - one.length);
    if (!wording) return text ? [{ wording: text }] : [];
    const start = text.indexOf(wording);
    return [
      ...this.split(text.slice(0, start)),
      { wording, known: this.find(wording) },
      ...this.split(text.slice(start + wording.length)),
    ];
  }
}
