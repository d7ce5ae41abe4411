import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GoogleLocation } from '@shopbell/shared/api/link';
import { matchesSearch } from '@shopbell/shared/search';
import { SearchBox } from '../../components/fields/SearchBox';
import { ChoiceRow } from '../../components/ListRow';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useOverlay } from '../../components/overlays/useOverlay';
import { Placard } from '../../components/Placard';
import { RowGroup } from '../../components/RowGroup';
import { useShop } from '../../contexts/ShopsContext';
import { useCompleteLink, useGoogleLocations, useStartLink } from '../../hooks/setup/useGoogleLink';
import { Loaded } from '../common/Loaded';
import { OnlineButton } from '../common/OnlineButton';
import { StepPage } from './StepPage';

export function LocationStep({ ticket }: { ticket: string }) {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const locations = useGoogleLocations(shopId, ticket);
  const complete = useCompleteLink(t('setup.location.linked'));
  const restart = useStartLink();
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<GoogleLocation>();
  const [dialog, ask] = useOverlay();

  const all = locations.data?.items ?? [];
  const found = all.filter(({ title, address }) => matchesSearch(`${title} ${address}`, search));
  const chosen = picked ?? (all.length === 1 ? all.find(location => location.verified) : undefined);
  const link = () => chosen && complete.run({ shopId, ticket, locationId: chosen.id });

  const footer = (
    <>
      <OnlineButton
        label={t('setup.location.action')}
        disabled={!chosen}
        busy={complete.busy}
        onPress={chosen?.linkedElsewhere ? ask : link}
      />
      <OnlineButton
        variant="quiet"
        size="small"
        label={t('setup.location.startOver')}
        busy={restart.busy}
        onPress={() => restart.run({ shopId })}
      />
    </>
  );

  return (
    <StepPage step="location" footer={footer}>
      {all.length > 1 && (
        <SearchBox label={t('setup.location.search')} value={search} onChange={setSearch} />
      )}
      <Loaded query={locations}>
        {() =>
          found.length === 0 ? (
            <Placard
              icon={MapPinOff}
              mood="neutral"
              title={t('setup.location.none')}
              message={t('setup.location.noneHint')}
            />
          ) : (
            <RowGroup>
              {found.map(location => (
                <ChoiceRow
                  key={location.id}
                  label={location.title}
                  detail={location.verified ? location.address : t('setup.location.unverified')}
                  disabled={!location.verified}
                  selected={location.id === chosen?.id}
                  onPress={() => setPicked(location)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <ConfirmDialog
        {...dialog}
        title={t('setup.location.takeOver.title')}
        message={t('setup.location.takeOver.message')}
        confirmLabel={t('setup.location.takeOver.confirm')}
        onConfirm={link}
      />
    </StepPage>
  );
}
