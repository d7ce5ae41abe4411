import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../contexts/ShopsContext';
import { useBuildTodos } from '../../hooks/todos/useTodos';
import { OnlineButton } from '../common/OnlineButton';

export function BuildButton({ onBuilt }: { onBuilt?: () => void }) {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const build = useBuildTodos(onBuilt);
  return (
    <OnlineButton
      label={t('todos.build')}
      icon={Sparkles}
      busy={build.busy}
      onPress={() => build.run({ shopId })}
    />
  );
}
