import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Draft } from '../../../hooks/replies/useDraft';

const looks = {
  writing: { glyph: Sparkles, tone: 'brand' },
  saving: { glyph: CloudUpload, tone: 'muted' },
  onDevice: { glyph: CloudOff, tone: 'caution' },
  saved: { glyph: Check, tone: 'muted' },
} as const;

function statusOf({ writing, unsaved, saveFailed, blank }: Draft) {
  if (writing) return 'writing';
  if (unsaved) return saveFailed ? 'onDevice' : 'saving';
  return blank ? undefined : 'saved';
}

// Memoised, because the editor around it renders on every keystroke.
export const SaveStatus = memo(function SaveStatus({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const status = statusOf(draft);
  if (!status) return null;
  return (
    <View className="shrink flex-row items-center gap-1 py-2">
      <Icon {...looks[status]} size={14} />
      <Text variant="caption" tone={looks[status].tone} className="shrink">
        {t(`reply.editor.status.${status}`)}
      </Text>
    </View>
  );
});
