import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PageTabs } from '../../components/PageTabs';
import { Placard } from '../../components/Placard';
import { useDoneTodos } from '../../hooks/todos/useTodos';
import { PagedList } from '../common/PagedList';
import { Screen } from '../common/Screen';
import { BuildButton } from './BuildButton';
import { Plan } from './Plan';
import { TodoItem } from './TodoItem';

const tabs = ['plan', 'results'] as const;

export function TodosScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('plan');
  const title = t('more.rows.Todos');
  const options = tabs.map(value => ({ value, label: t(`todos.tabs.${value}`) }));
  return (
    <Screen
      title={title}
      header={<PageTabs label={title} options={options} value={tab} onChange={setTab} />}
      footer={tab === 'plan' ? <BuildButton /> : undefined}
    >
      {tab === 'plan' ? <Plan /> : <Results />}
    </Screen>
  );
}

function Results() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useDoneTodos()}
      // Keyed, because the list reuses rows and each holds its own pending change.
      row={todo => <TodoItem key={todo.id} todo={todo} />}
      empty={
        <Placard
          icon={Trophy}
          title={t('todos.noResults.title')}
          message={t('todos.noResults.message')}
        />
      }
    />
  );
}
