import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { InputField } from '../../components/fields/InputField';
import { OnlineButton } from './OnlineButton';

interface Props {
  label: string;
  example: string;
  action: string;
  busy: boolean;
  onAsk: (wish: string) => void;
}

/** A wish in the person's own words, and the button that hands it to the AI. */
export function AiRequest({ label, example, action, busy, onAsk }: Props) {
  const [wish, setWish] = useState('');
  return (
    <>
      <InputField label={label} placeholder={example} value={wish} onChange={setWish} />
      <OnlineButton
        label={action}
        icon={Sparkles}
        variant="accent"
        busy={busy}
        onPress={() => onAsk(wish)}
      />
    </>
  );
}
