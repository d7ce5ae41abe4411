import { memo } from 'react';
import type { TextLanguage } from '@shopbell/shared/languages';
import type { ChoiceProps } from '../../../components/choices';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import type { OverlayProps } from '../../../components/overlays/Overlay';
import { useLanguageOptions } from '../../../hooks/useLanguageOptions';

export type LanguageChoiceProps = Omit<ChoiceProps<TextLanguage>, 'options'>;

// While it stays closed it is not rendered again, which would slow every keystroke beside it.
export const LanguageSheet = memo(
  function LanguageSheet(props: OverlayProps & LanguageChoiceProps) {
    return <OptionSheet {...props} options={useLanguageOptions()} />;
  },
  (before, after) => !before.open && !after.open,
);
