import { useTranslation } from 'react-i18next';
import type { ShopChoice } from '@shopbell/shared/api/staff';
import { AddressField } from '../../components/fields/AddressField';
import { Text } from '../../components/Text';
import type { useStaffEditor } from '../../hooks/staff/useStaffEditor';
import { FormSheet } from '../common/FormSheet';
import { Loaded } from '../common/Loaded';
import type { Reading } from '../common/Unloaded';
import { GrantFields } from './GrantFields';

interface Props {
  editor: ReturnType<typeof useStaffEditor>;
  choices: Reading<{ shops: ShopChoice[] }>;
}

export function StaffSheet({ editor: { form, isOpen, isNew, close }, choices }: Props) {
  const { t } = useTranslation();
  return (
    <FormSheet
      open={isOpen}
      onClose={close}
      title={t(isNew ? 'staff.invite' : 'staff.edit')}
      submitLabel={isNew ? t('staff.sendInvite') : undefined}
      form={form}
    >
      {isNew ? (
        <AddressField autoComplete="off" hint={t('staff.addressHint')} {...form.field('email')} />
      ) : (
        <Text tone="muted">{form.values.email}</Text>
      )}
      <Loaded query={choices}>
        {({ shops }) => <GrantFields shops={shops} {...form.field('grants')} />}
      </Loaded>
    </FormSheet>
  );
}
