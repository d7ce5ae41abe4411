import { useNavigation } from '@react-navigation/native';
import type { Target } from '@shopbell/shared/api/todos';

/** Opens a target in the current tab, so that going back returns to where it was suggested. */
export function useOpenTarget(): (target: Target) => void {
  const navigation = useNavigation();
  const openers: Record<Target, () => void> = {
    reviews: () => navigation.navigate('Reviews', { filter: 'unanswered' }),
    newPost: () => navigation.navigate('Post'),
    menu: () => navigation.navigate('Menu'),
    analytics: () => navigation.navigate('Analytics', { tab: 'overview' }),
    simulation: () => navigation.navigate('Simulation'),
    ranks: () => navigation.navigate('Analytics', { tab: 'meo' }),
    mentions: () => navigation.navigate('Analytics', { tab: 'aio' }),
    basicInfo: () => navigation.navigate('BasicInfo'),
    specialDays: () => navigation.navigate('SpecialDays'),
    keywords: () => navigation.navigate('Keywords'),
    surveys: () => navigation.navigate('Surveys'),
    autopilot: () => navigation.navigate('Settings', { tab: 'autopilot' }),
  };
  return target => openers[target]();
}
