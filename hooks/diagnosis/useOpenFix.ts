import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Check, Finding } from '@shopbell/shared/api/diagnosis';
import { checkTargets } from '@shopbell/shared/diagnosis/findings';
import type { StackParams } from '../../navigation/types';
import { useOpenTarget } from '../todos/useOpenTarget';

const listingFields: Partial<Record<Check, StackParams['ListingField']['field']>> = {
  description: 'description',
  hours: 'hours',
  phone: 'phone',
  website: 'website',
  mentions: 'description',
};

/** Opens the very field or reviews that a finding is about, and otherwise its target. */
export function useOpenFix(): (finding: Finding) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  return ({ check, reviews }) => {
    const field = listingFields[check];
    if (field) return navigation.navigate('ListingField', { field });
    if (!reviews) return openTarget(checkTargets[check]);
    const topic = t(`analytics.topics.${reviews.criticised}`);
    navigation.navigate('ReviewSelection', {
      title: t('analytics.criticised.selection', { topic }),
      ...reviews,
    });
  };
}
