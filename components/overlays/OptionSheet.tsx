import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../utils/search';
import type { ChoiceProps } from '../choices';
import { SearchBox } from '../fields/SearchBox';
import { ChoiceRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import type { OverlayProps } from './Overlay';
import { Sheet } from './Sheet';

const SEARCHABLE_FROM = 13;
const MOST_SHOWN = 80;

/** Picks one option. A long list gets a search box, and starts with the current choice. */
export function OptionSheet<Value>({
  open,
  onClose,
  label,
  options,
  value,
  onChange,
}: OverlayProps & ChoiceProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const searchable = options.length >= SEARCHABLE_FROM;
  const found = options.filter(option =>
    matchesSearch(`${option.label} ${option.detail ?? ''}`, search),
  );
  if (searchable) found.sort((a, b) => Number(b.value === value) - Number(a.value === value));

  function close() {
    setSearch('');
    onClose();
  }

  return (
    <Sheet
      open={open}
      onClose={close}
      title={label}
      header={
        searchable && <SearchBox label={t('common.search')} value={search} onChange={setSearch} />
      }
    >
      <RowGroup>
        {found.slice(0, MOST_SHOWN).map(option => (
          <ChoiceRow
            key={String(option.value)}
            label={option.label}
            detail={option.detail}
            selected={option.value === value}
            onPress={() => {
              onChange(option.value);
              close();
            }}
          />
        ))}
      </RowGroup>
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <Text tone="muted" className="pb-4 text-center">
          {t(found.length === 0 ? 'common.noMatches' : 'common.searchForMore')}
        </Text>
      )}
    </Sheet>
  );
}
