import type { SimpleField } from '@shopbell/shared/api/listing';
import type { ListingValues } from '@shopbell/shared/listing/values';
import { useFieldForm } from '../../hooks/listing/useFieldForm';
import { useListing } from '../../hooks/listing/useListing';
import type { RoutedProps } from '../../navigation/types';
import { AddressPage } from './fields/AddressPage';
import { CategoryPage } from './fields/CategoryPage';
import { FieldInput } from './fields/FieldInput';
import { FieldPage, UnloadedFieldPage } from './fields/FieldPage';

export function ListingFieldScreen({ route }: RoutedProps<'ListingField'>) {
  const { field } = route.params;
  const query = useListing();
  if (!query.data) return <UnloadedFieldPage field={field} query={query} />;
  const { values } = query.data;
  if (field === 'address') return <AddressPage />;
  if (field === 'category') return <CategoryPage current={values.category} />;
  return <SimpleFieldPage key={field} field={field} values={values} />;
}

function SimpleFieldPage({ field, values }: { field: SimpleField; values: ListingValues }) {
  const form = useFieldForm(field, values);
  return (
    <FieldPage field={field} form={form}>
      <FieldInput field={field} form={form} />
    </FieldPage>
  );
}
