import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rewrites } from '@shopbell/shared/api/drafts';
import { Chip } from '../../../components/Chip';
import { useOnline } from '../../../hooks/api/useOnline';
import type { DraftControlProps } from './draftControl';
import { InstructionSheet } from './InstructionSheet';

export function RewriteChips({ draft, locked }: DraftControlProps) {
  const { t } = useTranslation();
  const [instructing, setInstructing] = useState(false);
  const busy = locked || draft.writing;
  const unavailable = !useOnline() || busy;
  return (
    <View className="flex-row flex-wrap gap-2">
      {!draft.blank &&
        rewrites.map(rewrite => (
          <Chip
            key={rewrite}
            label={t(`reply.ai.${rewrite}`)}
            disabled={unavailable}
            onPress={() => draft.write({ rewrite })}
          />
        ))}
      <Chip
        icon={PencilLine}
        label={t('reply.instruction.open')}
        disabled={unavailable}
        onPress={() => setInstructing(true)}
      />
      {draft.canUndo && (
        <Chip icon={Undo2} label={t('reply.ai.undo')} disabled={busy} onPress={draft.undo} />
      )}
      <InstructionSheet open={instructing} onClose={() => setInstructing(false)} draft={draft} />
    </View>
  );
}
