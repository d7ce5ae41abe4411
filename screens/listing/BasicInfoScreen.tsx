import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { editableFields } from '@shopbell/shared/api/listing';
import { Scroll } from '../../components/layout/Scroll';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useAskGoogle, useListing } from '../../hooks/listing/useListing';
import type { RoutedProps } from '../../navigation/types';
import { Loaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { AlertNotice } from './changes/AlertNotice';
import { FieldRow } from './fields/FieldRow';

export function BasicInfoScreen({ navigation }: RoutedProps<'BasicInfo'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.rows.BasicInfo')}>
      <Scroll onRefresh={useAskGoogle()}>
        <Loaded query={useListing()}>
          {listing => (
            <>
              {listing.alerts > 0 && (
                <AlertNotice message={t('listing.alerts', { count: listing.alerts })} />
              )}
              <Text tone="muted">{t('listing.intro')}</Text>
              <RowGroup>
                {editableFields.map(field => (
                  <FieldRow
                    key={field}
                    field={field}
                    listing={listing}
                    onPress={() => navigation.navigate('ListingField', { field })}
                  />
                ))}
              </RowGroup>
              <RowGroup>
                <ListRow
                  icon={CalendarDays}
                  label={t('listing.fields.specialDays')}
                  onPress={() => navigation.navigate('SpecialDays')}
                />
                <ListRow
                  icon={BookOpen}
                  label={t('more.rows.Menu')}
                  onPress={() => navigation.navigate('Menu')}
                />
              </RowGroup>
            </>
          )}
        </Loaded>
      </Scroll>
    </Screen>
  );
}
