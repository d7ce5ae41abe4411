import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_MENU_ITEMS, menuApi } from '@shopbell/shared/api/menu';
import { readMenuLines } from '@shopbell/shared/listing/menu-lines';
import { useShop } from '../../contexts/ShopsContext';
import { toast } from '../../services/toast';
import { useAction } from '../api/useAction';
import { useDisplayLanguage } from '../useDisplayLanguage';
import { menuReads } from './useMenuEditor';

/** Saves the lines that can be read, and leaves the others in the box to be mended. */
export function useBulkMenu(onAllSaved: () => void) {
  const { t } = useTranslation();
  const { id: shopId, currency } = useShop();
  const language = useDisplayLanguage();
  const [text, setText] = useState('');
  const { header, lines } = useMemo(
    () => readMenuLines(text, { currency, language }),
    [text, currency, language],
  );
  const items = lines.flatMap(line => ('item' in line ? line.item : []));
  const unread = lines.flatMap(line => ('problem' in line ? line.source : []));

  const addMany = useAction(menuApi.addMany, {
    refreshes: menuReads,
    onSuccess(saved) {
      toast.done(t('menu.bulk.added', { count: saved.items.length }));
      if (unread.length === 0) return onAllSaved();
      setText([header ?? [], unread].flat().join('\n'));
    },
  });

  return {
    text,
    setText,
    lines,
    tooMany: lines.length > MAX_MENU_ITEMS,
    ready: items.length,
    unread: unread.length,
    save: () => addMany.run({ shopId, items }),
    busy: addMany.busy,
  };
}
