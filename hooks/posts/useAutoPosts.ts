import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import {
  autopilotApi,
  type Autopilot,
  type AutopilotChangesInput,
} from '@shopbell/shared/api/autopilot';
import { keyOf } from '../../services/cacheKeys';
import { useInstantSave } from '../api/useInstantSave';

/** The two switches. Whichever change would leave both on waits for a confirmation. */
export function useAutoPosts(saved: Autopilot) {
  const { shopId } = saved;
  const cache = useQueryClient();
  const [asking, setAsking] = useState(false);
  const update = useInstantSave(autopilotApi.update, settings =>
    cache.setQueryData(keyOf(autopilotApi.read, { shopId }), settings),
  );
  const { postAuto, postAutoApprove } = { ...saved, ...update.unsaved };

  function save(changes: AutopilotChangesInput) {
    setAsking(false);
    update.run({ shopId, ...changes });
  }

  return {
    creating: postAuto,
    approving: postAuto && postAutoApprove,
    setCreating: (on: boolean) =>
      on && postAutoApprove ? setAsking(true) : save({ postAuto: on }),
    setApproving: (on: boolean) => (on ? setAsking(true) : save({ postAutoApprove: false })),
    asking,
    dismiss: () => setAsking(false),
    confirm: () => save({ postAuto: true, postAutoApprove: true, confirmed: true }),
    createDraftsOnly: () => save({ postAuto: true, postAutoApprove: false }),
  };
}
