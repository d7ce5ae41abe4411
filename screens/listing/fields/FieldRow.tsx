import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EditableField, FieldCheck, Listing } from '@shopbell/shared/api/listing';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import type { Mood } from '../../../components/moods';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { FieldValue } from './FieldValue';

const checkMoods: Record<FieldCheck, Mood> = {
  missing: 'caution',
  short: 'caution',
  changed: 'danger',
  inReview: 'brand',
  fixed: 'positive',
};

interface Props {
  field: EditableField;
  listing: Listing;
  onPress: () => void;
}

export function FieldRow({ field, listing: { values, checks }, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} className="min-h-14 flex-row items-center gap-2 py-3">
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text weight="semibold">{t(`listing.fields.${field}`)}</Text>
          <Badge label={t(`listing.checks.${checks[field]}`)} mood={checkMoods[checks[field]]} />
        </View>
        {values[field].length > 0 && (
          <FieldValue
            value={{ [field]: values[field] }}
            variant="small"
            tone="muted"
            numberOfLines={2}
          />
        )}
      </View>
      <Icon glyph={ChevronRight} tone="muted" size={18} />
    </Touchable>
  );
}
