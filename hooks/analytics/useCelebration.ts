import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { homeApi } from '@shopbell/shared/api/home';
import { useShop } from '../../contexts/ShopsContext';
import { useAction } from '../api/useAction';

/** Holds a reached goal until it is dismissed, and tells the server as soon as it has been seen. */
export function useCelebration(reached: number | null) {
  const shopId = useShop().id;
  const focused = useIsFocused();
  const [seen, setSeen] = useState<number>();
  const [dismissed, setDismissed] = useState<number>();
  if (focused && reached !== null && reached !== seen) setSeen(reached);

  const mark = useAction(homeApi.markCelebrated, {
    refreshes: [homeApi.read],
    // At worst the good news is told twice.
    onFailure: () => undefined,
  });
  const markSeen = useEffectEvent(() => mark.run({ shopId }));
  useEffect(() => {
    if (seen !== undefined) markSeen();
  }, [seen]);

  return { goal: seen === dismissed ? undefined : seen, dismiss: () => setDismissed(seen) };
}
