import { useTranslation } from 'react-i18next';
import { menuApi, type MenuStatus } from '@shopbell/shared/api/menu';
import { Text } from '../../../components/Text';
import { useShop } from '../../../contexts/ShopsContext';
import { useAction } from '../../../hooks/api/useAction';
import { listingReads } from '../../../hooks/listing/useListing';
import { OnlineButton } from '../../common/OnlineButton';

const kinds = ['added', 'edited', 'removed'] as const;

export function MenuApproval({ waiting }: Pick<MenuStatus, 'waiting'>) {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const approve = useAction(menuApi.approve, {
    refreshes: listingReads,
    doneMessage: t('listing.sent'),
  });
  const summary = kinds
    .filter(kind => waiting[kind] > 0)
    .map(kind => t(`menu.waiting.${kind}`, { count: waiting[kind] }))
    .join(' · ');
  return (
    <>
      <Text variant="small" tone="muted" className="text-center">
        {summary}
      </Text>
      <OnlineButton
        label={t('listing.approve')}
        busy={approve.busy}
        onPress={() => approve.run({ shopId })}
      />
    </>
  );
}
