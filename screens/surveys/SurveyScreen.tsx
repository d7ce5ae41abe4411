import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { surveysApi } from '@shopbell/shared/api/surveys';
import { IconButton } from '../../components/IconButton';
import { Scroll } from '../../components/layout/Scroll';
import { useEndpoint } from '../../hooks/api/useEndpoint';
import { useOnline } from '../../hooks/api/useOnline';
import { useRefresh } from '../../hooks/api/useRefresh';
import { useLeave } from '../../hooks/useLeave';
import { useOnChange } from '../../hooks/useOnChange';
import type { RoutedProps } from '../../navigation/types';
import { Loaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { DeleteSurveyButton } from './DeleteSurveyButton';
import { Results } from './Results';
import { SignCard } from './SignCard';

export function SurveyScreen({ route: { params }, navigation }: RoutedProps<'Survey'>) {
  const { t } = useTranslation();
  const online = useOnline();
  const refresh = useRefresh();
  const leave = useLeave();
  const query = useEndpoint(surveysApi.read, params, { staleTime: 0 });
  useOnChange(query.data?.answerCount, () => void refresh(surveysApi.list));
  const edit = (
    <IconButton
      icon={Pencil}
      label={t('surveys.edit')}
      raised
      disabled={!online}
      onPress={() => navigation.navigate('SurveyEditor', params)}
    />
  );
  return (
    <Screen title={query.data?.title ?? t('surveys.title')} actions={query.data && edit}>
      <Scroll onRefresh={() => refresh(surveysApi.read, surveysApi.totals)}>
        <Loaded query={query}>
          {survey => (
            <View className="gap-6">
              <SignCard survey={survey} />
              <Results survey={survey} />
              <DeleteSurveyButton survey={survey} onDeleted={leave} />
            </View>
          )}
        </Loaded>
      </Scroll>
    </Screen>
  );
}
