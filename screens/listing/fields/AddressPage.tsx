import { useTranslation } from 'react-i18next';
import { listingApi, PostalAddress } from '@shopbell/shared/api/listing';
import { InputField } from '../../../components/fields/InputField';
import { LinesField } from '../../../components/fields/LinesField';
import { useShop } from '../../../contexts/ShopsContext';
import { useEndpoint } from '../../../hooks/api/useEndpoint';
import { useForm } from '../../../hooks/api/useForm';
import { useApproval } from '../../../hooks/listing/useApproval';
import { useDisplayLanguage } from '../../../hooks/useDisplayLanguage';
import { FieldPage, UnloadedFieldPage } from './FieldPage';

const parts = [
  'addressLines',
  'sublocality',
  'locality',
  'administrativeArea',
  'postalCode',
] as const;

export function AddressPage() {
  const query = useEndpoint(
    listingApi.readAddress,
    { shopId: useShop().id },
    { staleTime: 0, gcTime: 0 },
  );
  // Every part is sent, so the form must not start from a copy that the phone has kept.
  if (query.data && query.isFetchedAfterMount) return <AddressForm current={query.data} />;
  return <UnloadedFieldPage field="address" query={query} />;
}

function AddressForm({ current }: { current: PostalAddress }) {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const approve = useApproval(listingApi.approveAddress);
  const form = useForm({
    shape: PostalAddress,
    initialValues: current,
    submit: address => approve({ shopId, ...address }),
  });
  // Few countries have districts in their addresses.
  const offered = parts.filter(part => part !== 'sublocality' || current.sublocality);
  // A Japanese address runs from the postal code down to the building.
  if (useDisplayLanguage() === 'ja') offered.reverse();
  return (
    <FieldPage field="address" form={form}>
      {offered.map(part => {
        const label = t(`listing.address.${part}`);
        return part === 'addressLines' ? (
          <LinesField key={part} {...form.field(part)} label={label} />
        ) : (
          <InputField key={part} {...form.field(part)} label={label} />
        );
      })}
    </FieldPage>
  );
}
