import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { todoStates, type Todo } from '@shopbell/shared/api/todos';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { FactRow } from '../../components/charts/FactRow';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/api/useOnline';
import { useOpenTarget } from '../../hooks/todos/useOpenTarget';
import { useMoveTodo } from '../../hooks/todos/useTodos';
import { findingFact } from '../diagnosis/findingWording';
import { FixButton } from '../diagnosis/FixButton';
import { DeleteTodoButton } from './DeleteTodoButton';

export function TodoItem({ todo }: { todo: Todo }) {
  const { t } = useTranslation();
  const move = useMoveTodo();
  const online = useOnline();
  const { id, title, detail, effect, effort, finding, result } = todo;
  return (
    <View role="group" aria-label={title} className="gap-3 py-4">
      <View className="flex-row gap-1">
        <View className="flex-1 gap-0.5">
          <Text weight="bold">{title}</Text>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        <DeleteTodoButton todo={todo} />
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
      {todo.state !== 'done' && <WayThere todo={todo} />}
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

function WayThere({ todo: { finding, target } }: { todo: Todo }) {
  const { t } = useTranslation();
  const open = useOpenTarget();
  if (finding) return <FixButton finding={finding} />;
  if (!target) return null;
  return (
    <Button
      label={t(`todos.targets.${target}`)}
      variant="accent"
      size="small"
      onPress={() => open(target)}
    />
  );
}
