import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { MAX_PERIODS_A_DAY } from '@shopbell/shared/api/listing';
import { isOvernight, minutesOf, timeAt, type Period } from '@shopbell/shared/listing/hours';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Card } from '../../../components/Card';
import { TimeField } from '../../../components/fields/TimeField';
import { Segments } from '../../../components/Segments';

const FIRST_PERIOD = { open: '10:00', close: '18:00' };

function periodAfter({ close }: Period = FIRST_PERIOD): Period {
  const hoursLater = (hours: number) => timeAt(minutesOf(close) + hours * 60);
  return { open: hoursLater(1), close: hoursLater(4) };
}

interface Props {
  /** Empty for a closed day. */
  value: Period[];
  onChange: (periods: Period[]) => void;
}

/** One day's hours: closed, open once, or open with breaks. */
export function PeriodsInput({ value, onChange }: Props) {
  const { t } = useTranslation();
  const isOpen = value.length > 0;
  const replace = (place: number, ...periods: Period[]) =>
    onChange(value.flatMap((period, at) => (at === place ? periods : period)));

  return (
    <>
      <Segments
        label={t('listing.fields.hours')}
        options={[
          { value: true, label: t('listing.hours.open') },
          { value: false, label: t('listing.hours.closed') },
        ]}
        value={isOpen}
        onChange={opens => opens !== isOpen && onChange(opens ? [FIRST_PERIOD] : [])}
      />
      {value.map((period, place) => (
        <Card key={place} ground="sunken" className="gap-3">
          <PeriodTimes period={period} onChange={changed => replace(place, changed)} />
          {value.length > 1 && (
            <CapsuleButton
              label={t('listing.hours.remove')}
              variant="quietDanger"
              size="small"
              onPress={() => replace(place)}
            />
          )}
        </Card>
      ))}
      {isOpen && value.length < MAX_PERIODS_A_DAY && (
        <CapsuleButton
          label={t('listing.hours.add')}
          variant="quiet"
          size="small"
          icon={Plus}
          onPress={() => onChange([...value, periodAfter(value.at(-1))])}
        />
      )}
    </>
  );
}

function PeriodTimes({ period, onChange }: { period: Period; onChange: (period: Period) => void }) {
  const { t } = useTranslation();
  const end = (name: keyof Period) => ({
    value: period[name],
    onChange: (time: string) => onChange({ ...period, [name]: time || period[name] }),
  });
  return (
    <>
      <TimeField {...end('open')} label={t('listing.hours.opens')} />
      <TimeField
        {...end('close')}
        label={t('listing.hours.closes')}
        hint={isOvernight(period) ? t('listing.hours.nextDay') : undefined}
      />
    </>
  );
}
