import { useMemo } from 'react';
import { shopsApi } from '@shopbell/shared/api/shops';
import { capitalised } from '../../utils/capitalised';
import { useEndpoint } from '../api/useEndpoint';

export function useLocaleOptions() {
  const { data } = useEndpoint(shopsApi.localeChoices, {});
  return useMemo(
    () => ({
      timeZones: (data?.timeZones ?? []).map(zone => ({
        value: zone,
        label: zone.replaceAll('_', ' ').replaceAll('/', ' / '),
      })),
      currencies: (data?.currencies ?? []).map(({ code, name }) => ({
        value: code,
        label: `${capitalised(name)} (${code})`,
      })),
    }),
    [data],
  );
}
