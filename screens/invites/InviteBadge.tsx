import { useTranslation } from 'react-i18next';
import type { InviteState } from '@shopbell/shared/api/invites';
import { Badge } from '../../components/Badge';
import type { Mood } from '../../components/moods';

const moodOf: Record<InviteState, Mood> = { sent: 'brand', unsent: 'danger', expired: 'caution' };

export function InviteBadge({ state }: { state: InviteState }) {
  const { t } = useTranslation();
  return <Badge mood={moodOf[state]} label={t(`invites.states.${state}`)} />;
}
