import { useTranslation } from 'react-i18next';
import { rangeMonths, type RangeMonths } from '@shopbell/shared/numbers/ranges';
import { Segments } from '../../components/Segments';

export interface RangeChoice {
  months: RangeMonths;
  onChange: (months: RangeMonths) => void;
}

export function RangePicker({ months, onChange, short }: RangeChoice & { short?: boolean }) {
  const { t } = useTranslation();
  const options = rangeMonths.map(count => ({
    value: count,
    label: t(short ? 'analytics.range.short' : 'analytics.range.months', { count }),
  }));
  return (
    <Segments
      label={t('analytics.range.label')}
      options={options}
      value={months}
      onChange={onChange}
    />
  );
}
