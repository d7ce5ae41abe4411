import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { surveysApi } from '@shopbell/shared/api/surveys';
import { ListRow } from '../../components/ListRow';
import { Placard } from '../../components/Placard';
import { useShop } from '../../contexts/ShopsContext';
import { usePages } from '../../hooks/api/usePages';
import { useFormats } from '../../hooks/useFormats';
import type { RoutedProps } from '../../navigation/types';
import { OnlineButton } from '../common/OnlineButton';
import { PagedList } from '../common/PagedList';
import { Screen } from '../common/Screen';

export function SurveysScreen({ navigation }: RoutedProps<'Surveys'>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const query = usePages(surveysApi.list, { shopId: useShop().id });
  const create = (
    <OnlineButton
      label={t('surveys.create')}
      icon={Plus}
      onPress={() => navigation.navigate('SurveyEditor')}
    />
  );
  return (
    <Screen title={t('surveys.title')} footer={query.data?.length ? create : null}>
      <PagedList
        query={query}
        row={({ id, title, answerCount: count, createdAt }) => (
          <ListRow
            icon={ClipboardList}
            label={title}
            detail={`${t('surveys.answers', { count })} · ${formats.date(createdAt)}`}
            onPress={() => navigation.navigate('Survey', { surveyId: id })}
          />
        )}
        empty={
          <Placard
            icon={ClipboardList}
            title={t('surveys.empty.title')}
            message={t('surveys.empty.message')}
          >
            {create}
          </Placard>
        }
      />
    </Screen>
  );
}
