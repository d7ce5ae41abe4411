import { useState } from 'react';
import { useShops } from '../../contexts/ShopsContext';
import { useLinkReturn } from '../../hooks/setup/useGoogleLink';
import { ConnectStep } from './ConnectStep';
import { KeywordsStep } from './KeywordsStep';
import { LanguageStep } from './LanguageStep';
import { LocationStep } from './LocationStep';
import { ShopStep } from './ShopStep';

/** The step follows from what the server holds, so setup resumes wherever it was left. */
export function SetupWizard() {
  const { shops, current: shop } = useShops();
  const returned = useLinkReturn();
  const [languageChosen, setLanguageChosen] = useState(shops.length > 0);

  if (!shop)
    return languageChosen ? <ShopStep /> : <LanguageStep onDone={() => setLanguageChosen(true)} />;
  if (returned?.ticket) return <LocationStep ticket={returned.ticket} />;
  if (returned || shop.linkState === 'unlinked') return <ConnectStep failure={returned?.failure} />;
  return <KeywordsStep />;
}
