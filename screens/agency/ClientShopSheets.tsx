import { useTranslation } from 'react-i18next';
import { clientShopsApi, NewClientShopInput, type ClientShop } from '@shopbell/shared/api/agencies';
import { NewShopInput } from '@shopbell/shared/api/shops';
import { AddressField } from '../../components/fields/AddressField';
import type { OverlayProps } from '../../components/overlays/Overlay';
import { useConsoleChange, useMailingChange } from '../../hooks/agency/useConsoleActions';
import { useForm } from '../../hooks/api/useForm';
import { useShopValues } from '../../hooks/shops/useShopForm';
import { FormSheet } from '../common/FormSheet';
import { ShopFields } from '../shops/ShopFields';

export function NewShopSheet(overlay: OverlayProps) {
  const { t } = useTranslation();
  const create = useMailingChange(clientShopsApi.create);
  const form = useForm({
    shape: NewClientShopInput,
    initialValues: { ...useShopValues(), ownerEmail: '' },
    submit: input => create.perform(input).then(overlay.onClose),
  });
  return (
    <FormSheet
      {...overlay}
      form={form}
      title={t('agency.shops.add')}
      submitLabel={t('agency.contact.addAndInvite')}
    >
      <AddressField
        autoComplete="off"
        label={t('agency.shops.ownerEmail')}
        hint={t('agency.contact.inviteHint')}
        {...form.field('ownerEmail')}
      />
      <ShopFields form={form} />
    </FormSheet>
  );
}

export function EditShopSheet({ shop, ...overlay }: OverlayProps & { shop: ClientShop }) {
  const { t } = useTranslation();
  const update = useConsoleChange(clientShopsApi.update, t('common.saved'));
  const form = useForm({
    shape: NewShopInput,
    initialValues: useShopValues(shop),
    submit: input => update.perform({ shopId: shop.id, ...input }).then(overlay.onClose),
  });
  return (
    <FormSheet {...overlay} form={form} title={t('agency.shops.edit')}>
      <ShopFields form={form} />
    </FormSheet>
  );
}
