import { useTranslation } from 'react-i18next';
import { AddressField } from '../../../components/fields/AddressField';
import { Notice } from '../../../components/Notice';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../contexts/AccountContext';
import { useAccountDeletion } from '../../../hooks/account/useAccountDeletion';
import { SubmitButton } from '../../common/SubmitButton';

export function DeletionForm() {
  const { t } = useTranslation();
  const { email, role } = useAccount().user;
  const { form, shopNames, asking, cancel, confirm } = useAccountDeletion();
  return (
    <>
      <Notice
        mood="caution"
        title={t('account.deletion.warning')}
        message={t(role === 'owner' ? 'account.deletion.ofOwner' : 'account.deletion.ofOthers')}
      />
      <AddressField
        label={t('account.deletion.retype')}
        hint={email}
        autoComplete="off"
        {...form.field('email')}
      />
      <SubmitButton form={form} variant="danger" label={t('account.deletion.submit')} />
      <ConfirmDialog
        open={asking}
        onClose={cancel}
        title={t('account.deletion.shops.title', { count: shopNames.length })}
        message={t('account.deletion.shops.message')}
        confirmLabel={t('account.deletion.shops.confirm')}
        destructive
        onConfirm={confirm}
      >
        <Text weight="bold">{shopNames.join('\n')}</Text>
      </ConfirmDialog>
    </>
  );
}
