import { useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { repliesApi, type ReviewDetail } from '@shopbell/shared/api/replies';
import type { TextLanguage } from '@shopbell/shared/languages';
import { isBlank } from '@shopbell/shared/text';
import type { DraftWish } from '../../services/drafts/Redrafter';
import type { Watchable } from '../../services/store';
import { useOnline } from '../api/useOnline';
import { useRefresh } from '../api/useRefresh';
import { useWatched } from '../useWatched';
import { useDraftShelf } from './useDraftShelf';

/** A review's draft as the editor shows it, and all that a person can do to it. */
export function useDraft(review: ReviewDetail) {
  const { keeper, redrafter } = useDraftShelf().open(review.id);
  const { state } = keeper;
  const ai = useSyncExternalStore(redrafter.state.subscribe, redrafter.state.get);
  const online = useOnline();
  const refresh = useRefresh();
  const [picked, setPicked] = useState<TextLanguage>();
  useLayoutEffect(() => keeper.receive(review.draft), [keeper, review.draft]);

  // A reply that was written on Google itself has no draft behind it.
  const undrafted = { text: review.replyText ?? '', lang: review.lang };
  const shown = () => state.get().edit ?? state.get().stored ?? undrafted;
  const text: Watchable<string> = { subscribe: state.subscribe, get: () => shown().text };

  const stored = useWatched(state, kept => kept.stored);
  const rival = useWatched(state, kept => kept.rival);
  const unsaved = useWatched(state, kept => kept.edit !== null);
  const textLanguage = useWatched(state, () => shown().lang);
  const blank = useWatched(text, isBlank);
  const writing = ai.stage === 'writing';
  const lang = (writing && ai.wish.lang) || (blank && picked) || textLanguage;
  const untouched = !unsaved && !stored?.edited;

  // The model takes seconds, and fails if the review or its draft has changed in that time.
  const write = (wish?: DraftWish) =>
    void redrafter.start({ lang, ...wish }, text.get()).then(() => refresh(repliesApi.detail));

  function type(typed: string) {
    redrafter.stop();
    keeper.type({ text: typed, lang });
  }

  /** The AI's text is drafted again in the new language. A person's words stay as they are. */
  function chooseLanguage(chosen: TextLanguage) {
    if (chosen === lang) return;
    setPicked(chosen);
    if (blank) return;
    if (untouched && online) write({ lang: chosen });
    else keeper.type({ text: text.get(), lang: chosen });
  }

  return {
    /** Not a string, so that a keystroke renders only the parts that show it. */
    text,
    lang,
    blank,
    writing,
    ai,
    rival,
    unsaved,
    canUndo: useWatched(state, kept => kept.earlier.length > 0),
    restored: useWatched(state, kept => kept.restored),
    arrivals: useWatched(state, kept => kept.arrivals),
    saveFailed: useWatched(state, kept => kept.saveFailed),
    repetitive: untouched && stored?.repetitive === true,
    writtenIn: !blank && stored?.lang === lang ? stored.writtenIn : null,
    write,
    type,
    chooseLanguage,
    stop: () => redrafter.stop(),
    undo: () => keeper.undo(),
    replace: (other: string) => keeper.replace({ text: other, lang }),
    keepMine: () => void (rival && keeper.overrule(rival)),
    takeTheirs: () => void (rival && keeper.adopt(rival)),
    /** Saves now, and gives what the server made of it. */
    save: () => keeper.save().then(state.get),
  };
}

export type Draft = ReturnType<typeof useDraft>;

export const useDraftText = ({ text }: Draft) => useSyncExternalStore(text.subscribe, text.get);
