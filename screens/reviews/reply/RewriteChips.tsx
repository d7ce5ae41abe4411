import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rewrites } from '@shopbell/shared/api/drafts';
import { Chip } from '../../../components/Chip';
import { useOverlay } from '../../../components/overlays/useOverlay';
import { useOnline } from '../../../hooks/api/useOnline';
import type { DraftControlProps } from './draftControl';
import { InstructionSheet } from './InstructionSheet';

export function RewriteChips({ draft, locked }: DraftControlProps) {
  const { t } = useTranslation();
  const [sheet, openSheet] = useOverlay();
  const busy = locked || draft.writing;
  const unavailable = !useOnline() || busy;
  const rewriting = rewrites.map(rewrite => ({
    label: t(`reply.ai.${rewrite}`),
    onPress: () => draft.write({ rewrite }),
  }));
  const instruct = {
    label: t('reply.instruction.open'),
    icon: PencilLine,
    onPress: openSheet,
  };
  const undo = { label: t('reply.ai.undo'), icon: Undo2, disabled: busy, onPress: draft.undo };
  const chips = [...(draft.blank ? [] : rewriting), instruct, ...(draft.canUndo ? [undo] : [])];

  return (
    <View className="flex-row flex-wrap gap-2">
      {chips.map(chip => (
        <View key={chip.label} className="max-w-full grow">
          <Chip disabled={unavailable} {...chip} />
        </View>
      ))}
      <InstructionSheet {...sheet} draft={draft} />
    </View>
  );
}
