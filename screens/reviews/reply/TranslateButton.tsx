import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { TextLanguage } from '@shopbell/shared/languages';
import { useOverlay } from '../../../components/overlays/useOverlay';
import type { Draft } from '../../../hooks/replies/useDraft';
import { OnlineButton } from '../../common/OnlineButton';
import { LanguageSheet } from './LanguageSheet';

interface Props {
  draft: Draft;
  into: TextLanguage;
  onTranslate: (to: TextLanguage) => void;
}

/** One tap, unless the draft is in that language already: then it asks for another. */
export function TranslateButton({ draft, into, onTranslate }: Props) {
  const { t } = useTranslation();
  const [sheet, openSheet] = useOverlay();

  function translate() {
    Keyboard.dismiss();
    if (into === (draft.writtenIn ?? draft.lang)) openSheet();
    else onTranslate(into);
  }

  return (
    <>
      <OnlineButton
        variant="secondary"
        label={t('reply.translation.action')}
        disabled={draft.blank || draft.writing || draft.rival !== null}
        onPress={translate}
      />
      <LanguageSheet
        {...sheet}
        label={t('reply.translation.ofReply')}
        value={undefined}
        onChange={onTranslate}
      />
    </>
  );
}
