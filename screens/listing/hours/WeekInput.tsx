import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  periodsOn,
  weekdays,
  type Period,
  type WeeklyPeriod,
} from '@shopbell/shared/listing/hours';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { RowGroup } from '../../../components/RowGroup';
import { useHoursWording } from '../../../hooks/listing/useHoursWording';
import { useFormats } from '../../../hooks/useFormats';
import { capitalised } from '../../../utils/capitalised';
import { PeriodsInput } from './PeriodsInput';

interface Props {
  value: WeeklyPeriod[];
  error?: string;
  onChange: (week: WeeklyPeriod[]) => void;
}

export function WeekInput({ value: week, error, onChange }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const wording = useHoursWording();
  const [sheet, setSheet] = useState({ open: false, weekday: 1 });
  const close = () => setSheet({ ...sheet, open: false });
  const titleOf = (weekday: number) => capitalised(formats.weekday(weekday, 'long'));
  const edited = periodsOn(week, sheet.weekday);

  const setDays = (days: number[], periods: Period[]) =>
    onChange(
      weekdays.flatMap(weekday =>
        days.includes(weekday)
          ? periods.map(period => ({ ...period, weekday }))
          : periodsOn(week, weekday),
      ),
    );

  function copyToEveryDay() {
    setDays(weekdays, edited);
    close();
  }

  return (
    <>
      {error ? <Notice mood="danger" message={error} /> : null}
      <RowGroup>
        {weekdays.map(weekday => (
          <ListRow
            key={weekday}
            label={titleOf(weekday)}
            detail={wording.periods(periodsOn(week, weekday))}
            onPress={() => setSheet({ open: true, weekday })}
          />
        ))}
      </RowGroup>
      <Sheet
        open={sheet.open}
        onClose={close}
        title={titleOf(sheet.weekday)}
        footer={<CapsuleButton label={t('common.done')} onPress={close} />}
      >
        <PeriodsInput value={edited} onChange={periods => setDays([sheet.weekday], periods)} />
        {edited.length > 0 && (
          <CapsuleButton
            label={t('listing.hours.everyDay')}
            variant="secondary"
            size="small"
            onPress={copyToEveryDay}
          />
        )}
      </Sheet>
    </>
  );
}
