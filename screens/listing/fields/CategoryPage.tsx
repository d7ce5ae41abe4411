import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryInput, listingApi } from '@shopbell/shared/api/listing';
import { SearchBox } from '../../../components/fields/SearchBox';
import { ChoiceRow, ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useShop } from '../../../contexts/ShopsContext';
import { useEndpoint } from '../../../hooks/api/useEndpoint';
import { useForm } from '../../../hooks/api/useForm';
import { useApproval } from '../../../hooks/listing/useApproval';
import { useSearchWords } from '../../../hooks/useSearchWords';
import { Loaded } from '../../common/Loaded';
import { FieldPage } from './FieldPage';

export function CategoryPage({ current }: { current: string }) {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const [typed, setTyped] = useState('');
  const search = useSearchWords(typed);
  const approve = useApproval(listingApi.approveCategory);
  const form = useForm({
    shape: CategoryInput,
    initialValues: { categoryId: '' },
    submit: choice => approve({ shopId, ...choice }),
  });

  // Only a choice that is on screen can be approved.
  function searchAnew(text: string) {
    setTyped(text);
    form.reset();
  }

  return (
    <FieldPage field="category" form={form}>
      <RowGroup>
        <ListRow
          label={t('listing.category.current')}
          detail={current || t('listing.checks.missing')}
        />
      </RowGroup>
      <SearchBox label={t('listing.category.search')} value={typed} onChange={searchAnew} />
      {search ? <FoundCategories search={search} {...form.field('categoryId')} /> : null}
    </FieldPage>
  );
}

interface FoundProps {
  search: string;
  value: string;
  onChange: (categoryId: string) => void;
}

function FoundCategories({ search, value, onChange }: FoundProps) {
  const { t } = useTranslation();
  return (
    <Loaded query={useEndpoint(listingApi.findCategories, { shopId: useShop().id, search })}>
      {({ items }) =>
        items.length === 0 ? (
          <Text tone="muted">{t('listing.category.none')}</Text>
        ) : (
          <RowGroup>
            {items.map(({ id, name }) => (
              <ChoiceRow
                key={id}
                label={name}
                selected={id === value}
                onPress={() => onChange(id)}
              />
            ))}
          </RowGroup>
        )
      }
    </Loaded>
  );
}
