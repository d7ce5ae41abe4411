import type { TextTone } from './Text';

/** A text colour with the soft ground that it is readable on. */
export const moods = {
  neutral: { ground: 'bg-sunken', tone: 'muted' },
  brand: { ground: 'bg-brand-soft', tone: 'brand' },
  positive: { ground: 'bg-positive-soft', tone: 'positive' },
  caution: { ground: 'bg-caution-soft', tone: 'caution' },
  danger: { ground: 'bg-danger-soft', tone: 'danger' },
} satisfies Record<string, { ground: string; tone: TextTone }>;

export type Mood = keyof typeof moods;
