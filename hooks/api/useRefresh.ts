import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Endpoint } from '@shopbell/shared/api/endpoint';
import { keyOf } from '../../services/cacheKeys';

/** Marks every cached answer of these endpoints stale, and reloads those on screen. */
export function useRefresh() {
  const cache = useQueryClient();
  return useCallback(
    (...endpoints: Endpoint[]) =>
      Promise.all(
        endpoints.map(endpoint => cache.invalidateQueries({ queryKey: keyOf(endpoint) })),
      ),
    [cache],
  );
}
