import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useShop } from '../../../contexts/ShopsContext';
import { links } from '../../../services/native/links';
import { toast } from '../../../services/toast';

export function GooglePageButton() {
  const { t } = useTranslation();
  const { reviewsUrl } = useShop();
  if (!reviewsUrl) return null;
  const open = () =>
    void links.open(reviewsUrl).catch(() => toast.failed(t('reviews.google.failed')));
  return <IconButton raised icon={ExternalLink} label={t('reviews.google.open')} onPress={open} />;
}
