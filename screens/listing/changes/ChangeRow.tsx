import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FieldChange } from '@shopbell/shared/api/listing';
import { fromText } from '@shopbell/shared/listing/values';
import { Badge } from '../../../components/Badge';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { TitledSection } from '../../../components/TitledSection';
import { useFormats } from '../../../hooks/useFormats';
import { FieldValue } from '../fields/FieldValue';
import { Decision } from './Decision';

export function ChangeRow({ change }: { change: FieldChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { id, field, source, createdAt } = change;
  const standing = change.outdated ? 'outdated' : change.state;
  const waits = standing === 'pending';
  return (
    <View className="py-5">
      <TitledSection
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
          <Side change={change} side="oldValue" />
          <Side change={change} side="newValue" />
        </RowGroup>
        {waits && <Decision key={id} changeId={id} />}
      </TitledSection>
    </View>
  );
}

function Side({ change, side }: { change: FieldChange; side: 'oldValue' | 'newValue' }) {
  const { t } = useTranslation();
  const value = fromText(change.field, change[side]);
  return (
    <View className="py-2.5">
      <Text variant="caption" tone="muted">
        {t(`listing.changes.${side}`)}
      </Text>
      {value.length > 0 ? (
        <FieldValue value={{ [change.field]: value }} />
      ) : (
        <Text tone="muted">{t('listing.checks.missing')}</Text>
      )}
    </View>
  );
}
