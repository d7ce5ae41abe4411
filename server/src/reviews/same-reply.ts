import { originalText } from '../integrations/google/original-text';

const asReadBack = (text: string) => originalText(text).normalize().replace(/\r\n?/g, '\n').trim();

/** Whether two texts are one reply, allowing for how Google returns it. Null is no reply. */
export const isSameReply = (one: string | null, other: string | null): boolean =>
  one === other || (one !== null && other !== null && asReadBack(one) === asReadBack(other));
