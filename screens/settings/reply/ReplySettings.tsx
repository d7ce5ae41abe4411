import { View } from 'react-native';
import type { Voice } from '@shopbell/shared/api/voice';
import { Scroll } from '../../../components/layout/Scroll';
import { useVoiceSettings } from '../../../hooks/voice/useReplySettings';
import { useVoice } from '../../../hooks/voice/useVoice';
import { Loaded } from '../../common/Loaded';
import { KeywordAmount } from './KeywordAmount';
import { VoiceList } from './VoiceList';
import { VoiceStyle } from './VoiceStyle';

function Sections({ saved }: { saved: Voice }) {
  const settings = useVoiceSettings(saved);
  return (
    <View className="gap-7">
      <KeywordAmount savingVoice={settings.saving} />
      <VoiceStyle settings={settings} />
      <VoiceList name="facts" settings={settings} />
      <VoiceList name="avoidWords" settings={settings} />
    </View>
  );
}

export function ReplySettings() {
  const query = useVoice();
  return (
    <Scroll onRefresh={query.refetch}>
      <Loaded query={query}>{saved => <Sections saved={saved} />}</Loaded>
    </Scroll>
  );
}
