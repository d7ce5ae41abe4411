import { useTranslation } from 'react-i18next';
import { ApprovalInput, listingApi, type EditableField } from '@shopbell/shared/api/listing';
import type { ListingValues } from '@shopbell/shared/listing/values';
import { useShop } from '../../contexts/ShopsContext';
import { useAction } from '../api/useAction';
import { useForm } from '../api/useForm';
import { listingReads } from './useListing';

export type FieldForm = ReturnType<typeof useFieldForm>;

/** The form holds that one field, so that nothing else can be sent. */
export function useFieldForm(field: EditableField, values: ListingValues, onApproved: () => void) {
  const shopId = useShop().id;
  const approve = useAction(listingApi.approve, {
    refreshes: listingReads,
    doneMessage: useTranslation().t('listing.sent'),
    onSuccess: onApproved,
  });
  return useForm({
    shape: ApprovalInput,
    initialValues: { [field]: values[field] } as Pick<ListingValues, EditableField>,
    submit: input => approve.perform({ shopId, ...input }),
  });
}
