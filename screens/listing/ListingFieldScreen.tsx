import { useTranslation } from 'react-i18next';
import type { EditableField, Listing } from '@shopbell/shared/api/listing';
import { Scroll } from '../../components/layout/Scroll';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFieldForm } from '../../hooks/listing/useFieldForm';
import { useListing } from '../../hooks/listing/useListing';
import { useLeave } from '../../hooks/useLeave';
import type { RoutedProps } from '../../navigation/types';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../common/SubmitButton';
import { Unloaded } from '../common/Unloaded';
import { UnsavedGuard } from '../common/UnsavedGuard';
import { AlertNotice } from './changes/AlertNotice';
import { FieldInput } from './fields/FieldInput';

export function ListingFieldScreen({ route }: RoutedProps<'ListingField'>) {
  const { t } = useTranslation();
  const { field } = route.params;
  const query = useListing();
  if (query.data) return <FieldPage key={field} field={field} listing={query.data} />;
  return (
    <Screen title={t(`listing.fields.${field}`)}>
      <Scroll>
        <Unloaded query={query} />
      </Scroll>
    </Screen>
  );
}

function FieldPage({ field, listing }: { field: EditableField; listing: Listing }) {
  const { t } = useTranslation();
  const form = useFieldForm(field, listing.values, useLeave());
  const check = listing.checks[field];
  return (
    <Screen
      title={t(`listing.fields.${field}`)}
      footer={<SubmitButton form={form} label={t('listing.approve')} disabled={!form.changed} />}
    >
      <Scroll>
        {check === 'changed' && <AlertNotice message={t('listing.changedNotice')} />}
        {check === 'inReview' && <Notice mood="brand" message={t('listing.inReviewNotice')} />}
        <Text tone="muted">{t(`listing.advice.${field}`)}</Text>
        <FieldInput field={field} form={form} />
      </Scroll>
      <UnsavedGuard when={form.changed && !form.busy} />
    </Screen>
  );
}
