import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FieldChange } from '@shopbell/shared/api/listing';
import { fromText } from '@shopbell/shared/listing/values';
import { Badge } from '../../../components/Badge';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useValueWording } from '../../../hooks/listing/useValueWording';
import { useFormats } from '../../../hooks/useFormats';
import { Decision } from './Decision';

const sides = ['oldValue', 'newValue'] as const;

export function ChangeRow({ change }: { change: FieldChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const wording = useValueWording();
  const { id, field, source, createdAt } = change;
  const standing = change.outdated ? 'outdated' : change.state;
  const waits = standing === 'pending';
  return (
    <View className="py-5">
      <Section
        title={t(`listing.fields.${field}`)}
        detail={t(`listing.changes.by.${source}`, { when: formats.ago(createdAt) })}
        aside={
          source === 'platform' && (
            <Badge
              label={t(`listing.changes.states.${standing}`)}
              mood={waits ? 'caution' : 'neutral'}
            />
          )
        }
      >
        <RowGroup>
          {sides.map(side => (
            <View key={side} className="py-2.5">
              <Text variant="caption" tone="muted">
                {t(`listing.changes.${side}`)}
              </Text>
              <Text>
                {wording.value(field, fromText(field, change[side])) || t('listing.checks.missing')}
              </Text>
            </View>
          ))}
        </RowGroup>
        {waits && <Decision key={id} changeId={id} />}
      </Section>
    </View>
  );
}
