import type { Draft } from '../../../hooks/replies/useDraft';

/** The props of every part that can change the draft. */
export interface DraftControlProps {
  draft: Draft;
  /** The text is on its way to Google, or has nowhere left to go. */
  locked: boolean;
}
