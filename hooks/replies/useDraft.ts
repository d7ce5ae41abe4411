import { useLayoutEffect, useMemo, useState, useSyncExternalStore } from 'react';
import useLatestCallback from 'use-latest-callback';
import { repliesApi, type ReviewDetail } from '@shopbell/shared/api/replies';
import type { TextLanguage } from '@shopbell/shared/languages';
import { isBlank } from '@shopbell/shared/text';
import type { DraftWish } from '../../services/drafts/Redrafter';
import { useOnline } from '../api/useOnline';
import { useRefresh } from '../api/useRefresh';
import { useDraftShelf } from './useDraftShelf';

/** A review's draft as the editor shows it, and all that a person can do to it. */
export function useDraft(review: ReviewDetail) {
  const { keeper, redrafter } = useDraftShelf().open(review.id);
  const kept = useSyncExternalStore(keeper.state.subscribe, keeper.state.get);
  const ai = useSyncExternalStore(redrafter.state.subscribe, redrafter.state.get);
  const online = useOnline();
  const refresh = useRefresh();
  const [picked, setPicked] = useState<TextLanguage>();
  useLayoutEffect(() => keeper.receive(review.draft), [keeper, review.draft]);

  const { edit, stored, rival } = kept;
  // A reply that was written on Google itself has no draft behind it.
  const undrafted = { text: review.replyText ?? '', lang: review.lang };
  const { text, lang: textLanguage } = edit ?? stored ?? undrafted;
  const blank = isBlank(text);
  const writing = ai.stage === 'writing';
  const lang = (writing && ai.wish.lang) || (blank && picked) || textLanguage;
  const untouched = !edit && !stored?.edited;

  // The model takes seconds, and fails if the review or its draft has changed in that time.
  const write = useLatestCallback(
    (wish?: DraftWish) =>
      void redrafter.start({ lang, ...wish }, text).then(() => refresh(repliesApi.detail)),
  );

  function type(typed: string) {
    redrafter.stop();
    keeper.type({ text: typed, lang });
  }

  /** The AI's text is drafted again in the new language. A person's words stay as they are. */
  const chooseLanguage = useLatestCallback((chosen: TextLanguage) => {
    if (chosen === lang) return;
    setPicked(chosen);
    if (blank) return;
    if (untouched && online) write({ lang: chosen });
    else keeper.type({ text, lang: chosen });
  });

  const canUndo = kept.earlier.length > 0;
  const tools = useMemo(
    () => ({
      lang,
      blank,
      writing,
      canUndo,
      write,
      chooseLanguage,
      stop: () => redrafter.stop(),
      undo: () => keeper.undo(),
    }),
    [lang, blank, writing, canUndo, write, chooseLanguage, redrafter, keeper],
  );

  return {
    ...tools,
    /** The part that a keystroke leaves as it is, for controls that need not render on each. */
    tools,
    text,
    ai,
    rival,
    restored: kept.restored,
    arrivals: kept.arrivals,
    unsaved: edit !== null,
    saveFailed: kept.saveFailed,
    repetitive: untouched && stored?.repetitive === true,
    writtenIn: !blank && stored?.lang === lang ? stored.writtenIn : null,
    type,
    replace: (other: string) => keeper.replace({ text: other, lang }),
    keepMine: () => void (rival && keeper.overrule(rival)),
    takeTheirs: () => void (rival && keeper.adopt(rival)),
    /** Saves now, and gives what the server made of it. */
    save: () => keeper.save().then(keeper.state.get),
  };
}

export type Draft = ReturnType<typeof useDraft>;
