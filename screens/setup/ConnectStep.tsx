import ChartColumn from 'lucide-react-native/icons/chart-column';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import type { LinkFailure } from '@shopbell/shared/api/link';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { useShop } from '../../contexts/ShopsContext';
import { useStartLink } from '../../hooks/setup/useGoogleLink';
import { OnlineButton } from '../common/OnlineButton';
import { StepPage } from './StepPage';

const benefits = [
  { name: 'reviews', icon: MessageSquareText },
  { name: 'figures', icon: ChartColumn },
  { name: 'control', icon: ShieldCheck },
] as const;

export function ConnectStep({ failure }: { failure?: LinkFailure }) {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const start = useStartLink();
  return (
    <StepPage
      step="connect"
      footer={
        <OnlineButton
          icon={ExternalLink}
          label={t(failure ? 'common.retry' : 'setup.connect.action')}
          busy={start.busy}
          onPress={() => start.run({ shopId })}
        />
      }
    >
      {failure && (
        <Notice
          mood="danger"
          title={t('setup.connect.failed')}
          message={t(`setup.connect.failures.${failure}`)}
        />
      )}
      <RowGroup>
        {benefits.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`setup.connect.${name}.label`)}
            detail={t(`setup.connect.${name}.detail`)}
          />
        ))}
      </RowGroup>
    </StepPage>
  );
}
