import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { agenciesApi } from '@shopbell/shared/api/agencies';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/layout/Page';
import { TitleBar } from '../../components/layout/TitleBar';
import { useOverlay } from '../../components/overlays/useOverlay';
import { Text } from '../../components/Text';
import { useEndpoint } from '../../hooks/api/useEndpoint';
import { AccountSheet } from './AccountSheet';

interface Props {
  title: string;
  header?: ReactNode;
  children: ReactNode;
}

export function ConsolePage({ title, header, children }: Props) {
  const { t } = useTranslation();
  const agencyName = useEndpoint(agenciesApi.own, {}).data?.name ?? t('agency.console');
  const [sheet, openSheet] = useOverlay();
  const heading = (
    <>
      <Text variant="small" tone="muted" numberOfLines={1}>
        {agencyName}
      </Text>
      <Text role="heading" variant="title">
        {title}
      </Text>
    </>
  );
  const account = (
    <IconButton raised icon={CircleUserRound} label={t('agency.account')} onPress={openSheet} />
  );
  return (
    <Page
      underDock
      header={
        <>
          <TitleBar title={heading} actions={account} />
          {header}
        </>
      }
    >
      {children}
      <AccountSheet agencyName={agencyName} {...sheet} />
    </Page>
  );
}
