import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditableField } from '@shopbell/shared/api/listing';
import { Scroll } from '../../../components/layout/Scroll';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useListing } from '../../../hooks/listing/useListing';
import { Screen } from '../../common/Screen';
import { SubmitButton } from '../../common/SubmitButton';
import { Unloaded, type Reading } from '../../common/Unloaded';
import { UnsavedGuard } from '../../common/UnsavedGuard';
import { AlertNotice } from '../changes/AlertNotice';

interface Props {
  field: EditableField;
  form: ComponentProps<typeof SubmitButton>['form'] & { changed: boolean };
  children: ReactNode;
}

export function FieldPage({ field, form, children }: Props) {
  const { t } = useTranslation();
  const check = useListing().data?.checks[field];
  return (
    <Screen
      title={t(`listing.fields.${field}`)}
      footer={<SubmitButton form={form} label={t('listing.approve')} disabled={!form.changed} />}
    >
      <Scroll>
        {check === 'changed' && <AlertNotice message={t('listing.changedNotice')} />}
        {check === 'inReview' && <Notice mood="brand" message={t('listing.inReviewNotice')} />}
        <Text tone="muted">{t(`listing.advice.${field}`)}</Text>
        {children}
      </Scroll>
      <UnsavedGuard when={form.changed && !form.busy} />
    </Screen>
  );
}

export function UnloadedFieldPage({ field, query }: { field: EditableField; query: Reading }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`listing.fields.${field}`)}>
      <Scroll>
        <Unloaded query={query} />
      </Scroll>
    </Screen>
  );
}
