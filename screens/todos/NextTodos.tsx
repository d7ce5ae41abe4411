import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { CapsuleButton } from '../../components/CapsuleButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TitledSection } from '../../components/TitledSection';
import { useShop } from '../../contexts/ShopsContext';
import { useTodoLink } from '../../hooks/todos/useTodoLink';
import { useTodoPlan } from '../../hooks/todos/useTodos';

const SHOWN = 3;

export function NextTodos() {
  return useShop().canManage ? <NextInPlan /> : null;
}

function NextInPlan() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkOf = useTodoLink();
  const next = useTodoPlan().data?.unfinished.slice(0, SHOWN);
  // Home shows its own loading and failure.
  if (!next) return null;

  const seeAll = () => navigation.navigate('Todos');
  return (
    <TitledSection
      title={t('todos.next.title')}
      aside={
        <CapsuleButton
          label={t('todos.next.all')}
          variant="quiet"
          size="small"
          onPress={seeAll}
          className="-my-2 -mr-4"
        />
      }
    >
      <RowGroup>
        {next.length === 0 && (
          <ListRow icon={Sparkles} label={t('todos.next.none')} onPress={seeAll} />
        )}
        {next.map(todo => (
          <ListRow
            key={todo.id}
            label={todo.title}
            detail={`${t(`todos.effect.${todo.effect}`)} · ${t(`todos.effort.${todo.effort}`)}`}
            onPress={linkOf(todo)?.onPress ?? seeAll}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}
