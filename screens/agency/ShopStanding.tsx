import { useTranslation } from 'react-i18next';
import type { ClientShop } from '@shopbell/shared/api/agencies';
import type { LinkState } from '@shopbell/shared/api/shops';
import { Badge } from '../../components/Badge';
import type { Mood } from '../../components/moods';
import { useFormats } from '../../hooks/useFormats';

const moodOf: Record<LinkState, Mood> = {
  linked: 'positive',
  unlinked: 'neutral',
  stalled: 'caution',
  broken: 'danger',
};

export function ShopStanding({
  shop: { linkState, firstLinkedAt, unanswered },
}: {
  shop: ClientShop;
}) {
  const { t } = useTranslation();
  const number = useFormats().number(unanswered);
  return (
    <>
      <Badge mood={moodOf[linkState]} label={t(`agency.shops.linkStates.${linkState}`)} />
      {firstLinkedAt ? (
        <Badge
          mood={unanswered > 0 ? 'caution' : 'neutral'}
          label={t('agency.shops.unanswered', { number })}
        />
      ) : null}
    </>
  );
}
