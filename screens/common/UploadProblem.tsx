import { useTranslation } from 'react-i18next';
import { CapsuleButton } from '../../components/CapsuleButton';
import { Notice } from '../../components/Notice';
import type { useImageUpload } from '../../hooks/media/useImageUpload';
import { photos } from '../../services/native/photos';

export function UploadProblem({ upload }: { upload: ReturnType<typeof useImageUpload> }) {
  const { t } = useTranslation();
  if (!upload.problem) return null;
  return (
    <Notice mood={upload.denied ? 'caution' : 'danger'} message={upload.problem}>
      {upload.denied ? (
        <CapsuleButton
          size="small"
          variant="secondary"
          label={t('media.openSettings')}
          onPress={() => void photos.openPermissions()}
        />
      ) : null}
    </Notice>
  );
}
