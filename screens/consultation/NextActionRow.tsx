import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NextAction } from '@shopbell/shared/api/consultation';
import { todosApi } from '@shopbell/shared/api/todos';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useShop } from '../../contexts/ShopsContext';
import { useAction } from '../../hooks/api/useAction';
import { useOnline } from '../../hooks/api/useOnline';
import { useOpenTarget } from '../../hooks/todos/useOpenTarget';

export function NextActionRow({ title, target }: NextAction) {
  const { t } = useTranslation();
  const { id: shopId, canManage } = useShop();
  const online = useOnline();
  const open = useOpenTarget();
  const add = useAction(todosApi.add, {
    refreshes: [todosApi.plan],
    doneMessage: t('consultation.added'),
  });
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <ListRow label={title} onPress={target ? () => open(target) : undefined} />
      </View>
      {canManage && (
        <View className="-mr-3 border-l border-rule pl-1">
          <IconButton
            icon={ListPlus}
            tone="brand"
            label={`${t('consultation.addTodo')}: ${title}`}
            disabled={!online || add.busy}
            onPress={() => add.run({ shopId, title, target: target ?? undefined })}
          />
        </View>
      )}
    </View>
  );
}
