import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { mediaApi, type StoredImage } from '@shopbell/shared/api/media';
import { callApi } from '../../services/http';
import { photos } from '../../services/native/photos';

/** Picks a picture from the library and uploads it, as a shop's photo or as the agency's artwork. */
export function useImageUpload(
  owner: { shopId: string } | 'agency',
  onStored: (image: StoredImage) => void,
) {
  const { t } = useTranslation();
  const { mutate, isPending, data, error } = useMutation({
    async mutationFn() {
      const file = await photos.pick();
      if (typeof file === 'string') return file;
      return owner === 'agency'
        ? callApi(mediaApi.addArtwork, { file })
        : callApi(mediaApi.addPhoto, { ...owner, file });
    },
    onSuccess: outcome => typeof outcome !== 'string' && onStored(outcome),
  });

  return {
    choose: () => mutate(),
    busy: isPending,
    denied: data === 'denied',
    problem: data === 'denied' || data === 'unreadable' ? t(`media.${data}`) : error?.message,
  };
}
