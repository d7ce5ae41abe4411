import type { TextLanguage } from '@shopbell/shared/languages';
import type { ChoiceProps } from '../../../components/choices';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import type { OverlayProps } from '../../../components/overlays/Overlay';
import { useLanguageOptions } from '../../../hooks/useLanguageOptions';

export type LanguageChoiceProps = Omit<ChoiceProps<TextLanguage>, 'options'>;

export function LanguageSheet(props: OverlayProps & LanguageChoiceProps) {
  return <OptionSheet {...props} options={useLanguageOptions()} />;
}
