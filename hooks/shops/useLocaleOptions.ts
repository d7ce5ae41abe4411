import { useMemo } from 'react';
import { shopsApi } from '@shopbell/shared/api/shops';
import { capitalised } from '../../utils/capitalised';
import { useEndpoint } from '../api/useEndpoint';

const cityOf = (zone: string) => zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

export function useLocaleOptions() {
  const { data } = useEndpoint(shopsApi.localeChoices, {});
  return useMemo(
    () => ({
      timeZones: (data?.timeZones ?? []).map(({ code, name }) => ({
        value: code,
        label: name ? `${capitalised(name)} (${cityOf(code)})` : cityOf(code),
      })),
      currencies: (data?.currencies ?? []).map(({ code, name }) => ({
        value: code,
        label: `${capitalised(name)} (${code})`,
      })),
    }),
    [data],
  );
}
