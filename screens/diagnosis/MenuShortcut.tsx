import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { mayOpen } from '@shopbell/shared/api/todos';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useShop } from '../../contexts/ShopsContext';
import { useOpenTarget } from '../../hooks/todos/useOpenTarget';

/** A menu needs upkeep even when no rule finds fault with it. */
export function MenuShortcut() {
  const { t } = useTranslation();
  const open = useOpenTarget();
  if (!mayOpen('menu', useShop())) return null;
  return (
    <RowGroup>
      <ListRow icon={BookOpen} label={t('todos.targets.menu')} onPress={() => open('menu')} />
    </RowGroup>
  );
}
