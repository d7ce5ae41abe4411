import { useTranslation } from 'react-i18next';
import {
  agenciesApi,
  AgencyNameInput,
  NewAgencyInput,
  type SubAgency,
} from '@shopbell/shared/api/agencies';
import { AddressField } from '../../components/fields/AddressField';
import { InputField } from '../../components/fields/InputField';
import type { OverlayProps } from '../../components/overlays/Overlay';
import { useConsoleChange, useMailingChange } from '../../hooks/agency/useConsoleActions';
import { useForm } from '../../hooks/api/useForm';
import { FormSheet } from '../common/FormSheet';

export function NewSubAgencySheet(overlay: OverlayProps) {
  const { t } = useTranslation();
  const create = useMailingChange(agenciesApi.create);
  const form = useForm({
    shape: NewAgencyInput,
    initialValues: { name: '', email: '' },
    submit: input => create.perform(input).then(overlay.onClose),
  });
  return (
    <FormSheet
      {...overlay}
      form={form}
      title={t('agency.subAgencies.add')}
      submitLabel={t('agency.contact.addAndInvite')}
    >
      <InputField label={t('agency.subAgencies.name')} {...form.field('name')} />
      <AddressField
        autoComplete="off"
        label={t('agency.subAgencies.firstUser')}
        hint={t('agency.contact.inviteHint')}
        {...form.field('email')}
      />
    </FormSheet>
  );
}

export function EditSubAgencySheet({ agency, ...overlay }: OverlayProps & { agency: SubAgency }) {
  const { t } = useTranslation();
  const rename = useConsoleChange(agenciesApi.rename, t('common.saved'));
  const form = useForm({
    shape: AgencyNameInput,
    initialValues: { name: agency.name },
    submit: ({ name }) => rename.perform({ subAgencyId: agency.id, name }).then(overlay.onClose),
  });
  return (
    <FormSheet {...overlay} form={form} title={t('agency.subAgencies.edit')}>
      <InputField label={t('agency.subAgencies.name')} {...form.field('name')} />
    </FormSheet>
  );
}
