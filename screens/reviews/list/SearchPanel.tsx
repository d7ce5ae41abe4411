import { useTranslation } from 'react-i18next';
import { SearchBox } from '../../../components/fields/SearchBox';
import { Segments } from '../../../components/Segments';

export interface ReviewSearch {
  words: string;
  stars?: number;
}

const ratings = [1, 2, 3, 4, 5].map(value => ({ value, label: `${value}★` }));

interface Props {
  value: ReviewSearch;
  onChange: (search: ReviewSearch) => void;
}

export function SearchPanel({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SearchBox
        autoFocus
        label={t('reviews.search.words')}
        value={value.words}
        onChange={words => onChange({ ...value, words })}
      />
      <Segments<number | undefined>
        label={t('reviews.search.stars')}
        options={[{ value: undefined, label: t('reviews.search.anyStars') }, ...ratings]}
        value={value.stars}
        onChange={stars => onChange({ ...value, stars })}
      />
    </>
  );
}
