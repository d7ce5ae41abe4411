import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/overlays/Sheet';
import { useOverlay } from '../../../components/overlays/useOverlay';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { DeletionForm } from './DeletionForm';

/** For someone who has no shop to open, and so cannot reach Settings. */
export function DeleteAccountLink() {
  const { t } = useTranslation();
  const [sheet, openSheet] = useOverlay();
  const title = t('more.settingsTabs.deletion');
  return (
    <>
      <Touchable onPress={openSheet} className="mt-auto min-h-11 justify-center self-center px-4">
        <Text variant="small" tone="muted" className="underline">
          {title}
        </Text>
      </Touchable>
      <Sheet {...sheet} title={title}>
        <DeletionForm />
      </Sheet>
    </>
  );
}
