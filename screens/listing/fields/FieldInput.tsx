import { useTranslation } from 'react-i18next';
import type { SimpleField } from '@shopbell/shared/api/listing';
import { openStatuses } from '@shopbell/shared/listing/values';
import { InputField } from '../../../components/fields/InputField';
import { SelectField } from '../../../components/fields/SelectField';
import { Notice } from '../../../components/Notice';
import type { FieldForm } from '../../../hooks/listing/useFieldForm';
import { WeekInput } from '../hours/WeekInput';
import { DescriptionInput } from './DescriptionInput';

const keyboards = {
  name: {},
  phone: { inputMode: 'tel' },
  website: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
} as const;

export function FieldInput({ field, form }: { field: SimpleField; form: FieldForm }) {
  const { t } = useTranslation();
  const label = t(`listing.fields.${field}`);
  if (field === 'description') return <DescriptionInput {...form.field(field)} label={label} />;
  if (field === 'hours') return <WeekInput {...form.field(field)} />;
  if (field !== 'openStatus')
    return <InputField {...form.field(field)} {...keyboards[field]} label={label} />;

  const options = openStatuses.map(value => ({ value, label: t(`listing.statuses.${value}`) }));
  return (
    <>
      <SelectField {...form.field(field)} label={label} options={options} />
      {form.values.openStatus === 'closedPermanently' && (
        <Notice mood="caution" message={t('listing.closingWarning')} />
      )}
    </>
  );
}
