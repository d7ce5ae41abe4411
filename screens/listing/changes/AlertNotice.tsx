import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Notice } from '../../../components/Notice';

export function AlertNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice mood="caution" message={message}>
      <CapsuleButton
        label={t('listing.changes.review')}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('ChangeAlerts')}
      />
    </Notice>
  );
}
