import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/EntryRow';
import { Scroll } from '../../components/layout/Scroll';
import { Placard } from '../../components/Placard';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/api/useOnline';
import { useAskGoogle, useListing } from '../../hooks/listing/useListing';
import { useSpecialDayEditor } from '../../hooks/listing/useSpecialDayEditor';
import { useHoursWording } from '../../hooks/listing/useHoursWording';
import { Loaded } from '../common/Loaded';
import { OnlineButton } from '../common/OnlineButton';
import { Screen } from '../common/Screen';
import { SpecialDaySheet } from './hours/SpecialDaySheet';

export function SpecialDaysScreen() {
  const { t } = useTranslation();
  const query = useListing();
  const editor = useSpecialDayEditor();
  const wording = useHoursWording();
  const disabled = !useOnline() || editor.removing;
  return (
    <Screen
      title={t('listing.fields.specialDays')}
      footer={
        query.data && (
          <OnlineButton label={t('listing.special.add')} icon={Plus} onPress={editor.open} />
        )
      }
    >
      <Scroll onRefresh={useAskGoogle()}>
        <Loaded query={query}>
          {({ values: { specialDays } }) =>
            specialDays.length === 0 ? (
              <Placard
                icon={CalendarDays}
                title={t('listing.special.empty')}
                message={t('listing.special.intro')}
              />
            ) : (
              <>
                <Text tone="muted">{t('listing.special.intro')}</Text>
                <RowGroup>
                  {specialDays.map(day => (
                    <EntryRow
                      key={day.date}
                      caption={wording.date(day.date)}
                      text={wording.periods(day.periods)}
                      deleteQuestion={t('listing.special.deleteQuestion', {
                        date: wording.date(day.date),
                      })}
                      disabled={disabled}
                      onEdit={() => editor.open(day)}
                      onDelete={() => editor.remove(day)}
                    />
                  ))}
                </RowGroup>
              </>
            )
          }
        </Loaded>
      </Scroll>
      {query.data && <SpecialDaySheet listing={query.data} editor={editor} />}
    </Screen>
  );
}
