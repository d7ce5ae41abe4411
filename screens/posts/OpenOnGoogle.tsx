import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { links } from '../../services/native/links';

export function OpenOnGoogle({ url }: { url: string | null }) {
  const { t } = useTranslation();
  if (!url) return null;
  return (
    <IconButton
      icon={ExternalLink}
      tone="muted"
      label={t('posts.openOnGoogle')}
      onPress={() => void links.open(url)}
    />
  );
}
