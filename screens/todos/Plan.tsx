import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FactRow } from '../../components/charts/FactRow';
import { Scroll } from '../../components/layout/Scroll';
import { Meter } from '../../components/Meter';
import { Placard } from '../../components/Placard';
import { RowGroup } from '../../components/RowGroup';
import { useTodoPlan } from '../../hooks/todos/useTodos';
import { Loaded } from '../common/Loaded';
import { MenuShortcut } from '../diagnosis/MenuShortcut';
import { TodoItem } from './TodoItem';

export function Plan() {
  const { t } = useTranslation();
  const query = useTodoPlan();
  return (
    <Scroll onRefresh={query.refetch}>
      <Loaded query={query}>
        {({ unfinished, doneCount }) => (
          <>
            <Progress done={doneCount} total={doneCount + unfinished.length} />
            {unfinished.length === 0 && (
              <Placard
                icon={ListChecks}
                title={t('todos.empty.title')}
                message={t('todos.empty.message')}
              />
            )}
            {unfinished.map(todo => (
              <RowGroup key={todo.id}>
                <TodoItem todo={todo} />
              </RowGroup>
            ))}
            <MenuShortcut />
          </>
        )}
      </Loaded>
    </Scroll>
  );
}

function Progress({ done, total }: { done: number; total: number }) {
  const { t } = useTranslation();
  if (total === 0) return null;
  const label = t('todos.progress.title');
  return (
    <View className="gap-2 pt-2">
      <FactRow label={label} value={t('todos.progress.done', { done, total })} />
      <Meter label={label} share={done / total} tone="positive" />
    </View>
  );
}
