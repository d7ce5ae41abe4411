import { ApprovalInput, listingApi, type SimpleField } from '@shopbell/shared/api/listing';
import type { ListingValues } from '@shopbell/shared/listing/values';
import { useShop } from '../../contexts/ShopsContext';
import { useForm } from '../api/useForm';
import { useApproval } from './useApproval';

export type FieldForm = ReturnType<typeof useFieldForm>;

/** The form holds that one field, so that nothing else can be sent. */
export function useFieldForm(field: SimpleField, values: ListingValues) {
  const shopId = useShop().id;
  const approve = useApproval(listingApi.approve);
  return useForm({
    shape: ApprovalInput,
    initialValues: { [field]: values[field] } as Pick<ListingValues, SimpleField>,
    submit: input => approve({ shopId, ...input }),
  });
}
