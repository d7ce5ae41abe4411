import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';

export function AlertNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice mood="caution" message={message}>
      <Button
        label={t('listing.changes.review')}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('ChangeAlerts')}
      />
    </Notice>
  );
}
