import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@shopbell/shared/api/menu';
import { Badge } from '../../../components/Badge';
import { Touchable } from '../../../components/Touchable';
import { PricedLine } from './PricedLine';

interface Props {
  item: MenuItem;
  showsState: boolean;
  onPress: () => void;
}

export function MenuRow({ item, showsState, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable accessibilityHint={t('common.edit')} onPress={onPress} className="gap-1.5 py-3.5">
      <PricedLine item={item} currency={item.currency} />
      {showsState && (
        <Badge
          label={t(`menu.states.${item.state}`)}
          mood={item.state === 'fixed' ? 'positive' : 'caution'}
        />
      )}
    </Touchable>
  );
}
