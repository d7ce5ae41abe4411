import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InputField } from '../../../components/fields/InputField';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useShop } from '../../../contexts/ShopsContext';
import type { useMenuEditor } from '../../../hooks/listing/useMenuEditor';
import { AmountField } from '../../analytics/sales/AmountField';
import { FormSheet } from '../../common/FormSheet';
import { OnlineButton } from '../../common/OnlineButton';

export function MenuItemSheet({ editor }: { editor: ReturnType<typeof useMenuEditor> }) {
  const { t } = useTranslation();
  const { form, isOpen, edited, close, remove } = editor;
  const [asking, setAsking] = useState(false);
  return (
    <FormSheet
      open={isOpen}
      onClose={close}
      title={t(edited ? 'menu.edit' : 'menu.add')}
      form={form}
    >
      <InputField {...form.field('name')} label={t('menu.name')} />
      <AmountField {...form.field('price')} label={t('menu.price')} unit={useShop().currency} />
      <InputField {...form.field('description')} label={t('menu.description')} multiline />
      {edited && (
        <>
          <OnlineButton
            label={t('menu.delete')}
            variant="quietDanger"
            size="small"
            busy={remove.busy}
            onPress={() => setAsking(true)}
          />
          <ConfirmDialog
            open={asking}
            onClose={() => setAsking(false)}
            title={t('menu.deleteQuestion')}
            message={edited.name}
            confirmLabel={t('common.delete')}
            destructive
            onConfirm={() => remove.run({ menuItemId: edited.id })}
          />
        </>
      )}
    </FormSheet>
  );
}
