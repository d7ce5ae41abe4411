import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { todoStates, type Todo } from '@shopbell/shared/api/todos';
import { Badge } from '../../components/Badge';
import { CapsuleButton } from '../../components/CapsuleButton';
import { FactRow } from '../../components/charts/FactRow';
import { Detail } from '../../components/Detail';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/api/useOnline';
import { useTodoLink } from '../../hooks/todos/useTodoLink';
import { useMoveTodo } from '../../hooks/todos/useTodos';
import { findingFact } from '../diagnosis/findingWording';
import { DeleteTodoButton } from './DeleteTodoButton';

export function TodoItem({ todo }: { todo: Todo }) {
  const { t } = useTranslation();
  const move = useMoveTodo();
  const online = useOnline();
  const link = useTodoLink()(todo);
  const { id, title, detail, effect, effort, finding, result } = todo;
  return (
    <View role="group" aria-label={title} className="gap-3 py-4">
      <View className="gap-0.5">
        <View className="flex-row gap-1">
          <Text weight="bold" className="flex-1">
            {title}
          </Text>
          <DeleteTodoButton todo={todo} />
        </View>
        <Detail text={detail} />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {finding?.fixed && <Badge label={t('diagnosis.fixed')} mood="positive" />}
        <Badge label={t(`todos.effect.${effect}`)} mood="brand" />
        <Badge label={t(`todos.effort.${effort}`)} />
      </View>
      {finding && (
        <FactRow
          {...findingFact(t, finding)}
          {...(result && { value: result })}
          tone={finding.fixed ? 'positive' : 'strong'}
        />
      )}
      {todo.state !== 'done' && link && <CapsuleButton {...link} variant="accent" size="small" />}
      <Segments
        label={t('todos.state')}
        options={todoStates.map(value => ({ value, label: t(`todos.states.${value}`) }))}
        value={todo.state}
        disabled={!online || move.busy}
        onChange={state => move.run({ todoId: id, state })}
      />
    </View>
  );
}
