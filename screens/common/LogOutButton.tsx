import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { CapsuleButton, type CapsuleButtonProps } from '../../components/CapsuleButton';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useAccount } from '../../contexts/AccountContext';
import { useLogOut } from '../../hooks/session/useLogOut';

export function LogOutButton(look: Pick<CapsuleButtonProps, 'variant' | 'size' | 'className'>) {
  const { t } = useTranslation();
  const { stage, unsyncedDrafts, unsavedForm, ask, cancel, confirm } = useLogOut();
  const losses = [
    unsyncedDrafts > 0 && t('auth.logOut.unsynced', { count: unsyncedDrafts }),
    unsavedForm && t('common.unsaved.elsewhere'),
  ].filter(Boolean);
  // A proxy is left by its banner, and its user logs out from the console.
  if (useAccount().proxy) return null;
  return (
    <>
      <CapsuleButton
        {...look}
        icon={LogOut}
        label={t('auth.logOut.action')}
        busy={stage === 'leaving'}
        onPress={ask}
      />
      <ConfirmDialog
        open={stage === 'asking'}
        onClose={cancel}
        title={t('auth.logOut.title')}
        message={losses.join('\n') || t('auth.logOut.message')}
        confirmLabel={t('auth.logOut.action')}
        destructive={losses.length > 0}
        onConfirm={confirm}
      />
    </>
  );
}
