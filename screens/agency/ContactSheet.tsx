import { useTranslation } from 'react-i18next';
import { AddressInput } from '@shopbell/shared/api/accounts';
import type { Contact } from '@shopbell/shared/api/agencies';
import { AddressField } from '../../components/fields/AddressField';
import type { OverlayProps } from '../../components/overlays/Overlay';
import { useForm } from '../../hooks/api/useForm';
import { FormSheet } from '../common/FormSheet';

interface Props extends OverlayProps {
  title: string;
  /** Null to invite someone new. */
  contact: Contact | null;
  save: (email: string) => Promise<unknown>;
}

export function ContactSheet({ contact, save, ...sheet }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    shape: AddressInput,
    initialValues: { email: contact?.requestedEmail ?? contact?.email ?? '' },
    submit: ({ email }) => save(email).then(sheet.onClose),
  });
  const joined = contact && !contact.invite;
  return (
    <FormSheet
      {...sheet}
      form={form}
      submitLabel={t(joined ? 'agency.contact.ask' : 'agency.contact.invite')}
    >
      <AddressField
        autoComplete="off"
        hint={
          joined
            ? t('agency.contact.changeHint', { email: contact.email })
            : t('agency.contact.inviteHint')
        }
        {...form.field('email')}
      />
    </FormSheet>
  );
}
