import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listingApi, SpecialDayInput } from '@shopbell/shared/api/listing';
import type { SpecialDay } from '@shopbell/shared/listing/hours';
import { useShop } from '../../contexts/ShopsContext';
import { useAction } from '../api/useAction';
import { useForm } from '../api/useForm';
import { listingReads } from './useListing';

const blank: SpecialDay = { date: '', closed: true, periods: [] };

export function useSpecialDayEditor() {
  const shopId = useShop().id;
  const feedback = { refreshes: listingReads, doneMessage: useTranslation().t('listing.sent') };
  const set = useAction(listingApi.setSpecialDay, feedback);
  const clear = useAction(listingApi.clearSpecialDay, feedback);
  const [isOpen, setOpen] = useState(false);
  const [isNew, setNew] = useState(true);

  const form = useForm({
    shape: SpecialDayInput,
    initialValues: blank,
    submit: day => set.perform({ shopId, ...day }).then(() => setOpen(false)),
  });

  return {
    form,
    isOpen,
    isNew,
    open: (day?: SpecialDay) => {
      form.reset(day);
      setNew(!day);
      setOpen(true);
    },
    close: () => setOpen(false),
    remove: ({ date }: SpecialDay) => clear.run({ shopId, date }),
    removing: clear.busy,
  };
}
