import { useEffect, useRef, useState } from 'react';
import { MAX_REPLY_BYTES } from '@shopbell/shared/api/replies';
import { countBytes } from '@shopbell/shared/text';
import { useWatched } from '../useWatched';
import type { ReplyWork } from './replyWork';

/** A tap this soon after a text appeared was meant for whatever was there before. */
const GLANCE = 700;

function useObstacle({ review, read, draft, writes }: ReplyWork) {
  const tooLong = useWatched(draft.text, text => countBytes(text) > MAX_REPLY_BYTES);
  if (review.deleted) return 'deleted';
  if (review.sending && !writes.busy) return 'unconfirmed';
  if (read.outdated) return 'changed';
  if (tooLong) return 'tooLong';
  return undefined;
}

function useGlancedAt(arrival: number): boolean {
  const [glancedAt, setGlancedAt] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setGlancedAt(arrival), GLANCE);
    return () => clearTimeout(timer);
  }, [arrival]);
  return glancedAt === arrival;
}

/** Stands between the Send button and Google, so that only a text that was seen goes out, once. */
export function useSendGuard(work: ReplyWork) {
  const { draft, writes } = work;
  // State alone would let through a second tap in the same frame.
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);
  const [doubtedText, setDoubtedText] = useState<string>();
  const seen = useGlancedAt(draft.arrivals) && draft.restored;
  const obstacle = useObstacle(work);
  const ready = seen && !obstacle && !draft.blank && !draft.writing && !draft.rival;

  async function send({ inAnyLanguage }: { inAnyLanguage: boolean }) {
    if (underWay.current || !ready) return;
    underWay.current = true;
    setBusy(true);
    const text = draft.text.get();
    const { rival, stored } = await draft.save();
    const inDoubt = !inAnyLanguage && stored?.text === text && stored.writtenIn !== null;
    if (inDoubt) setDoubtedText(text);
    else if (!rival) await writes.publish(text);
    underWay.current = false;
    setBusy(false);
  }

  return {
    ready,
    busy,
    obstacle,
    doubtingLanguage: useWatched(draft.text, text => text === doubtedText),
    send: () => void send({ inAnyLanguage: false }),
    sendAnyway: () => void send({ inAnyLanguage: true }),
    dropDoubt: () => setDoubtedText(undefined),
  } as const;
}

export type SendGuard = ReturnType<typeof useSendGuard>;
