import { useTranslation } from 'react-i18next';
import { Scroll } from '../../components/layout/Scroll';
import { Placard } from '../../components/Placard';
import { Text } from '../../components/Text';
import { useLinkState } from '../../hooks/link/useLinkHealth';
import { Screen } from '../common/Screen';
import { ConnectButton } from './ConnectButton';
import { linkLooks } from './linkLooks';
import { UnlinkButton } from './UnlinkButton';

export function GoogleLinkScreen() {
  const { t } = useTranslation();
  const state = useLinkState();
  return (
    <Screen
      title={t('more.rows.GoogleLink')}
      footer={
        <>
          <ConnectButton variant={state === 'linked' ? 'secondary' : 'primary'} />
          {state !== 'unlinked' && <UnlinkButton />}
        </>
      }
    >
      <Scroll>
        <Placard
          {...linkLooks[state]}
          title={t(`link.states.${state}.title`)}
          message={t(`link.states.${state}.message`)}
        />
        <Text variant="small" tone="muted" className="text-center">
          {t('link.keepsSettings')}
        </Text>
      </Scroll>
    </Screen>
  );
}
