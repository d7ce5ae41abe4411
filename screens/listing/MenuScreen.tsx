import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { menuApi } from '@shopbell/shared/api/menu';
import { Notice } from '../../components/Notice';
import { Placard } from '../../components/Placard';
import { useShop } from '../../contexts/ShopsContext';
import { useEndpoint } from '../../hooks/api/useEndpoint';
import { usePages } from '../../hooks/api/usePages';
import { useAskGoogle } from '../../hooks/listing/useListing';
import { useMenuEditor } from '../../hooks/listing/useMenuEditor';
import type { RoutedProps } from '../../navigation/types';
import { OnlineButton } from '../common/OnlineButton';
import { PagedList } from '../common/PagedList';
import { Screen } from '../common/Screen';
import { MenuApproval } from './menu/MenuApproval';
import { MenuItemSheet } from './menu/MenuItemSheet';
import { MenuRow } from './menu/MenuRow';

const entryButton = { variant: 'accent', size: 'small', className: 'grow' } as const;

export function MenuScreen({ navigation }: RoutedProps<'Menu'>) {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const editor = useMenuEditor();
  const { keptInApp = false, waiting } = useEndpoint(menuApi.status, { shopId }).data ?? {};
  const needsApproval = !keptInApp && waiting && Object.values(waiting).some(count => count > 0);

  const header = (
    <View className="gap-3 py-2">
      {keptInApp && <Notice message={t('menu.keptInApp')} />}
      <View className="flex-row flex-wrap gap-2">
        <OnlineButton {...entryButton} label={t('menu.add')} icon={Plus} onPress={editor.open} />
        <OnlineButton
          {...entryButton}
          label={t('menu.bulk.title')}
          icon={ClipboardList}
          onPress={() => navigation.navigate('BulkMenu')}
        />
      </View>
    </View>
  );
  return (
    <Screen
      title={t('more.rows.Menu')}
      footer={needsApproval && <MenuApproval waiting={waiting} />}
    >
      <PagedList
        query={usePages(menuApi.list, { shopId })}
        onRefresh={useAskGoogle()}
        header={header}
        row={item => (
          <MenuRow item={item} showsState={!keptInApp} onPress={() => editor.open(item)} />
        )}
        empty={<Placard icon={BookOpen} title={t('menu.empty')} message={t('menu.intro')} />}
      />
      <MenuItemSheet editor={editor} />
    </Screen>
  );
}
