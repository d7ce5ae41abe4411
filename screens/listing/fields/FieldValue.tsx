import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ListingValues } from '@shopbell/shared/listing/values';
import { Text } from '../../../components/Text';
import { useHoursWording } from '../../../hooks/listing/useHoursWording';

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'tone' | 'numberOfLines'> {
  /** Holds one field. */
  value: Partial<ListingValues>;
}

export function FieldValue({ value, numberOfLines, ...look }: Props) {
  const { t } = useTranslation();
  const wording = useHoursWording();
  const { hours, specialDays, openStatus, ...texts } = value;
  const table = hours
    ? wording.week(hours)
    : specialDays?.map(day => ({
        days: wording.date(day.date),
        hours: wording.periods(day.periods),
      }));

  if (!table) {
    return (
      <Text {...look} numberOfLines={numberOfLines}>
        {openStatus ? t(`listing.statuses.${openStatus}`) : Object.values(texts)}
      </Text>
    );
  }
  return (
    <View className="gap-1">
      {table.map(row => (
        <View key={row.days} className="flex-row gap-3">
          <Text {...look} className="flex-1">
            {row.days}
          </Text>
          <Text {...look} className="max-w-[70%] text-right">
            {row.hours}
          </Text>
        </View>
      ))}
    </View>
  );
}
