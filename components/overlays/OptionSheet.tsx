import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '@shopbell/shared/search';
import type { ChoiceProps } from '../choices';
import { SearchBox } from '../fields/SearchBox';
import { ChoiceRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import type { OverlayProps } from './Overlay';
import { Sheet } from './Sheet';

const MOST_SHOWN = 80;

const isLong = (options: readonly unknown[]) => options.length > 12;

/** Picks one option. A long list gets a search box, and starts with the current choice. */
export const OptionSheet = memo(
  SearchableSheet,
  // While it stays closed it is not rendered again, which would slow every keystroke beside it.
  (before, after) => !before.open && !after.open,
) as typeof SearchableSheet;

function SearchableSheet<Value>({
  open,
  onClose,
  label,
  options,
  value,
  onChange,
}: OverlayProps & ChoiceProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  function close() {
    setSearch('');
    onClose();
  }

  function choose(chosen: Value) {
    onChange(chosen);
    close();
  }

  return (
    <Sheet
      open={open}
      onClose={close}
      title={label}
      header={
        isLong(options) && (
          <SearchBox label={t('common.search')} value={search} onChange={setSearch} />
        )
      }
    >
      <FoundOptions search={search} options={options} value={value} onChange={choose} />
    </Sheet>
  );
}

function FoundOptions<Value>({
  search,
  options,
  value,
  onChange,
}: Omit<ChoiceProps<Value>, 'label'> & { search: string }) {
  const { t } = useTranslation();
  const found = options.filter(option =>
    matchesSearch(`${option.label} ${option.detail ?? ''}`, search),
  );
  if (isLong(options)) found.sort((a, b) => Number(b.value === value) - Number(a.value === value));
  return (
    <>
      <RowGroup>
        {found.slice(0, MOST_SHOWN).map(option => (
          <ChoiceRow
            key={String(option.value)}
            label={option.label}
            detail={option.detail}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <Text tone="muted" className="pb-4 text-center">
          {t(found.length === 0 ? 'common.noMatches' : 'common.searchForMore')}
        </Text>
      )}
    </>
  );
}
