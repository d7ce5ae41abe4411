import ExternalLink from 'lucide-react-native/icons/external-link';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Survey } from '@shopbell/shared/api/surveys';
import { Panel } from '../../components/charts/Panel';
import { Notice } from '../../components/Notice';
import { useShop } from '../../contexts/ShopsContext';
import { useSurveyFile } from '../../hooks/surveys/useSurveyFile';
import { links } from '../../services/native/links';
import { OnlineButton } from '../common/OnlineButton';

export function SignCard({ survey }: { survey: Survey }) {
  const { t } = useTranslation();
  const { linkState } = useShop();
  const sign = useSurveyFile(survey, 'pdf');
  return (
    <Panel title={t('surveys.sign.title')} detail={t('surveys.sign.detail')}>
      {linkState === 'unlinked' && <Notice mood="caution" message={t('surveys.sign.unlinked')} />}
      <View className="-mb-2 gap-1">
        <OnlineButton {...sign} label={t('surveys.sign.save')} icon={QrCode} />
        <OnlineButton
          label={t('surveys.sign.open')}
          icon={ExternalLink}
          variant="quiet"
          size="small"
          onPress={() => void links.open(survey.url)}
        />
      </View>
    </Panel>
  );
}
