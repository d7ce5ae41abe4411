import { useTranslation } from 'react-i18next';
import type { Listing } from '@shopbell/shared/api/listing';
import type { Period } from '@shopbell/shared/listing/hours';
import { DateField } from '../../../components/fields/DateField';
import type { useSpecialDayEditor } from '../../../hooks/listing/useSpecialDayEditor';
import { useHoursWording } from '../../../hooks/listing/useHoursWording';
import { capitalised } from '../../../utils/capitalised';
import { FormSheet } from '../../common/FormSheet';
import { PeriodsInput } from './PeriodsInput';

interface Props {
  listing: Listing;
  editor: ReturnType<typeof useSpecialDayEditor>;
}

export function SpecialDaySheet({ listing, editor: { form, isOpen, isNew, close } }: Props) {
  const { t } = useTranslation();
  const wording = useHoursWording();
  const periods = form.field('periods');
  const isTaken = listing.values.specialDays.some(({ date }) => date === form.values.date);

  function setPeriods(changed: Period[]) {
    periods.onChange(changed);
    form.field('closed').onChange(changed.length === 0);
  }

  return (
    <FormSheet
      open={isOpen}
      onClose={close}
      title={isNew ? t('listing.special.add') : capitalised(wording.date(form.values.date))}
      // The hours can fill the sheet, so their problem stays in view beside the button.
      form={{ ...form, failure: periods.error ?? form.failure }}
    >
      {isNew && (
        <DateField
          {...form.field('date')}
          label={t('listing.special.date')}
          earliest={listing.today}
          hint={isTaken && isOpen ? t('listing.special.replaces') : undefined}
        />
      )}
      <PeriodsInput value={periods.value} onChange={setPeriods} />
    </FormSheet>
  );
}
