import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../contexts/AccountContext';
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

export function SaveStatus({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const status = statusOf(draft);
  // A proxy keeps nothing on the phone.
  const onlyInMemory = useAccount().proxy && status === 'onDevice';
  if (!status) return null;
  return (
    <View className="max-w-[50%] flex-row items-center gap-1">
      <Icon {...looks[status]} size={14} />
      <Text variant="caption" tone={looks[status].tone} className="shrink">
        {t(onlyInMemory ? 'agency.proxy.notSaved' : `reply.editor.status.${status}`)}
      </Text>
    </View>
  );
}
