import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchBox } from '../../components/fields/SearchBox';
import type { Glyph } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Placard } from '../../components/Placard';
import { useOnline } from '../../hooks/api/useOnline';
import type { Pages } from '../../hooks/api/usePages';
import { OnlineButton } from '../common/OnlineButton';
import { PagedList } from '../common/PagedList';
import { AddressChangeNotice } from './AddressChangeNotice';
import { ConsolePage } from './ConsolePage';

interface Props<Item> {
  title: string;
  directory: {
    query: Pages<Item>;
    words: string;
    setWords: (words: string) => void;
    searching: boolean;
  };
  row: (item: Item) => ReactElement;
  /** Left out for a list that always has someone in it. */
  empty?: { icon: Glyph; title: string; message: string };
  add: { label: string; onPress: () => void };
  /** The list's overlays. */
  children: ReactNode;
}

export function DirectoryPage<Item extends { id: string }>({
  title,
  directory: { query, words, setWords, searching },
  row,
  empty,
  add,
  children,
}: Props<Item>) {
  const { t } = useTranslation();
  const online = useOnline();
  const tools = (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <SearchBox label={t('common.search')} value={words} onChange={setWords} />
      </View>
      <IconButton {...add} icon={Plus} tone="inverse" disabled={!online} className="bg-brand" />
    </View>
  );
  const nothing =
    empty && !searching ? (
      <Placard {...empty}>
        <OnlineButton {...add} />
      </Placard>
    ) : (
      <Placard icon={SearchX} mood="neutral" title={t('common.noMatches')} />
    );
  return (
    <ConsolePage title={title} header={tools}>
      <PagedList query={query} row={row} empty={nothing} header={<AddressChangeNotice />} />
      {children}
    </ConsolePage>
  );
}
