import { keepPreviousData } from '@tanstack/react-query';
import { analyticsApi } from '@shopbell/shared/api/analytics';
import { simulationApi } from '@shopbell/shared/api/simulation';
import type { RangeMonths } from '@shopbell/shared/numbers/ranges';
import { useShop } from '../../contexts/ShopsContext';
import { useEndpoint } from '../api/useEndpoint';
import { useOnline } from '../api/useOnline';

/** The last range stays while the next loads, but not offline, where it would pass for the next. */
function useRange(months: RangeMonths) {
  const placeholderData = useOnline() ? keepPreviousData : undefined;
  return [{ shopId: useShop().id, months }, { placeholderData }] as const;
}

export const useMetrics = (months: RangeMonths) =>
  useEndpoint(analyticsApi.metrics, ...useRange(months));

export const useSearchTerms = (months: RangeMonths) =>
  useEndpoint(analyticsApi.searchTerms, ...useRange(months));

export const useReviewAnalytics = (months: RangeMonths) =>
  useEndpoint(analyticsApi.reviews, ...useRange(months));

export const useSimulation = (months: RangeMonths) =>
  useEndpoint(simulationApi.read, ...useRange(months));
