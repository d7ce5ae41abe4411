import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { menuApi, MenuItemInput, type MenuItem } from '@shopbell/shared/api/menu';
import { useShop } from '../../contexts/ShopsContext';
import { useAction } from '../api/useAction';
import { useForm } from '../api/useForm';
import { useFormats } from '../useFormats';

export const menuReads = [menuApi.list, menuApi.status];

const blank = { name: '', price: '', description: '' };

export function useMenuEditor() {
  const { t } = useTranslation();
  const { id: shopId, currency } = useShop();
  const formats = useFormats();
  const [isOpen, setOpen] = useState(false);
  const [edited, setEdited] = useState<MenuItem>();
  const close = () => setOpen(false);

  const saving = { refreshes: menuReads, doneMessage: t('common.saved'), onSuccess: close };
  const add = useAction(menuApi.add, saving);
  const update = useAction(menuApi.update, saving);
  const remove = useAction(menuApi.remove, { ...saving, doneMessage: t('menu.deleted') });
  const form = useForm({
    shape: MenuItemInput,
    initialValues: blank,
    submit: item =>
      edited
        ? update.perform({ menuItemId: edited.id, ...item })
        : add.perform({ shopId, ...item }),
  });

  const asTyped = (item: MenuItem) => ({
    name: item.name,
    // A price from before the shop changed its currency is never converted.
    price: item.currency === currency ? formats.typedMoney(item.price, currency) : '',
    description: item.description ?? '',
  });

  function open(item?: MenuItem) {
    form.reset(item && asTyped(item));
    setEdited(item);
    setOpen(true);
  }

  return { form, isOpen, edited, open, close, remove };
}
