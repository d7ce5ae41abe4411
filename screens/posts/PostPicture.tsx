import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

export function PostPicture({ url }: { url: string }) {
  const { t } = useTranslation();
  return (
    <View className="aspect-[4/3] overflow-hidden rounded-card bg-sunken">
      <Image
        accessible
        aria-label={t('posts.picture.label')}
        source={{ uri: url }}
        className="flex-1"
      />
    </View>
  );
}
