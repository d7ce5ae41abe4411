import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/layout/Page';
import { Scroll } from '../../components/layout/Scroll';
import { TitleBar } from '../../components/layout/TitleBar';
import { Text } from '../../components/Text';
import { useAccount } from '../../contexts/AccountContext';
import { useShops } from '../../contexts/ShopsContext';
import { dismissLinkReturn } from '../../hooks/setup/useGoogleLink';
import { useBackButton } from '../../hooks/useBackButton';
import { leaveForms } from '../../services/unsavedForms';
import { AddressChangeNotice } from '../agency/AddressChangeNotice';
import { LogOutButton } from '../common/LogOutButton';
import { PendingInvites } from '../invites/PendingInvites';
import { DeleteAccountLink } from '../settings/account/DeleteAccountLink';

const steps = ['language', 'shop', 'connect', 'location', 'keywords'] as const;

interface Props {
  step: (typeof steps)[number];
  footer: ReactNode;
  children: ReactNode;
}

export function StepPage({ step, footer, children }: Props) {
  const { t } = useTranslation();
  const { proxy } = useAccount();
  const { shops, current } = useShops();
  const relinking = current?.setupComplete;
  // Without a finished shop, neither Home nor Settings can be reached.
  const onlyScreen = !proxy && !shops.some(shop => shop.setupComplete);
  const number = steps.indexOf(step) + 1;

  const progress = (
    <View className="max-w-40 gap-1.5">
      <Text variant="caption" weight="semibold" tone="muted">
        {t('setup.progress', { number, total: steps.length })}
      </Text>
      <View className="flex-row gap-1">
        {steps.map((name, place) => (
          <View
            key={name}
            className={clsx('h-1 flex-1 rounded-full', place < number ? 'bg-brand' : 'bg-rule')}
          />
        ))}
      </View>
    </View>
  );

  return (
    <Page header={<TitleBar title={!relinking && progress} actions={<WayOut />} />} footer={footer}>
      <Scroll>
        {onlyScreen && <PendingInvites />}
        {onlyScreen && <AddressChangeNotice />}
        <View className="gap-1.5 pb-1">
          <Text role="heading" variant="title">
            {t(`setup.${step}.title`)}
          </Text>
          <Text tone="muted">{t(`setup.${step}.intro`)}</Text>
        </View>
        {children}
        {onlyScreen && (step === 'shop' || step === 'connect') && <DeleteAccountLink />}
      </Scroll>
    </Page>
  );
}

function WayOut() {
  const { shops, current } = useShops();
  const readyShop = [current, ...shops].find(shop => shop?.setupComplete);
  if (!readyShop) return <LogOutButton variant="quiet" size="small" className="-mr-4" />;
  return <CloseButton returnTo={readyShop.id} />;
}

function CloseButton({ returnTo }: { returnTo: string }) {
  const { t } = useTranslation();
  const { switchTo } = useShops();
  const leave = () =>
    leaveForms(() => {
      dismissLinkReturn();
      switchTo(returnTo);
    });
  useBackButton(leave);
  return <IconButton raised icon={X} label={t('common.close')} onPress={leave} />;
}
