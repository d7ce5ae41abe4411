import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import type { OverlayProps } from '../../components/overlays/Overlay';
import { Sheet } from '../../components/overlays/Sheet';
import { RowGroup } from '../../components/RowGroup';
import { useAccount } from '../../contexts/AccountContext';
import { useShops } from '../../contexts/ShopsContext';
import { leaveForms } from '../../services/unsavedForms';
import { OnlineButton } from '../common/OnlineButton';

export function ShopSheet({ open, onClose }: OverlayProps) {
  const { t } = useTranslation();
  const { shops, current, switchTo, setAdding } = useShops();
  const mayAdd = useAccount().user.role === 'owner';

  function choose(shopId: string) {
    if (shopId === current?.id) return onClose();
    leaveForms(() => {
      onClose();
      switchTo(shopId);
    });
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('shops.yours')}
      footer={
        mayAdd && (
          <OnlineButton
            variant="accent"
            icon={Plus}
            label={t('shops.add')}
            onPress={() => leaveForms(() => setAdding(true))}
          />
        )
      }
    >
      <RowGroup>
        {shops.map(shop => (
          <ChoiceRow
            key={shop.id}
            leading={<Monogram name={shop.name} />}
            label={shop.name}
            detail={
              shop.setupComplete
                ? t(`shops.industries.${shop.industry}`)
                : t('shops.setupUnfinished')
            }
            selected={shop.id === current?.id}
            onPress={() => choose(shop.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
