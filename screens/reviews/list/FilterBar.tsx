import { useTranslation } from 'react-i18next';
import { reviewFilters, type ReviewFilter, type ReviewSummary } from '@shopbell/shared/api/reviews';
import { ChipBar } from '../../../components/ChipBar';
import { useFormats } from '../../../hooks/useFormats';

interface Props {
  value: ReviewFilter;
  counts?: ReviewSummary['counts'];
  onChange: (filter: ReviewFilter) => void;
}

export function FilterBar({ counts, ...choice }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const options = reviewFilters.map(value => {
    const name = t(`reviews.filters.${value}`);
    const count = counts?.[value];
    return { value, label: count ? `${name} ${formats.number(count)}` : name };
  });
  return <ChipBar label={t('reviews.filters.label')} options={options} {...choice} />;
}
