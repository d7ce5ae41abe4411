import { useTranslation } from 'react-i18next';
import { InputField } from '../../../components/fields/InputField';
import { useShop } from '../../../contexts/ShopsContext';
import type { useMenuEditor } from '../../../hooks/listing/useMenuEditor';
import { DestructiveButton } from '../../common/DestructiveButton';
import { FormSheet } from '../../common/FormSheet';
import { MoneyField } from '../../common/MoneyField';

export function MenuItemSheet({ editor }: { editor: ReturnType<typeof useMenuEditor> }) {
  const { t } = useTranslation();
  const { form, isOpen, edited, close, remove } = editor;
  return (
    <FormSheet
      open={isOpen}
      onClose={close}
      title={t(edited ? 'menu.edit' : 'menu.new')}
      form={form}
    >
      <InputField {...form.field('name')} label={t('menu.name')} />
      <MoneyField {...form.field('price')} label={t('menu.price')} currency={useShop().currency} />
      <InputField {...form.field('description')} label={t('menu.description')} multiline />
      {edited && (
        <DestructiveButton
          label={t('menu.delete')}
          size="small"
          busy={remove.busy}
          title={t('menu.deleteQuestion')}
          message={edited.name}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove.run({ menuItemId: edited.id })}
        />
      )}
    </FormSheet>
  );
}
