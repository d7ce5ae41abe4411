import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { skinsApi, type SkinSettings } from '@shopbell/shared/api/skins';
import { Page } from '../../components/layout/Page';
import { Scroll } from '../../components/layout/Scroll';
import { Notice } from '../../components/Notice';
import { useEndpoint } from '../../hooks/api/useEndpoint';
import { useSkinForm } from '../../hooks/skins/useSkinForm';
import { useUnsavedForm } from '../../hooks/useUnsavedForm';
import { OnlineButton } from '../common/OnlineButton';
import { SubmitButton } from '../common/SubmitButton';
import { Unloaded } from '../common/Unloaded';
import { AgencyCard } from './AgencyCard';
import { ColorPreview } from './ColorPreview';
import { ColorSection } from './ColorSection';
import { ContentSection } from './ContentSection';
import { Proposals } from './Proposals';
import { RevertSkinButton } from './RevertSkinButton';

export function SkinEditor() {
  const query = useEndpoint(skinsApi.settings, {});
  return query.data ? (
    <Editor settings={query.data} />
  ) : (
    <Scroll>
      <Unloaded query={query} />
    </Scroll>
  );
}

function Editor({ settings }: { settings: SkinSettings }) {
  const { t } = useTranslation();
  const { form, revert, preview, borrowed, startOwn } = useSkinForm(settings);
  useUnsavedForm(form.changed);
  if (borrowed) {
    return (
      <Page footer={<OnlineButton label={t('skins.startOwn')} onPress={startOwn} />}>
        <Scroll>
          <Notice mood="brand" message={t('skins.inheriting', { agency: borrowed.agencyName })} />
          <ColorPreview colors={borrowed.colors} />
          <AgencyCard skin={borrowed} />
        </Scroll>
      </Page>
    );
  }
  return (
    <Page footer={<SubmitButton form={form} label={t('skins.save')} />}>
      <Scroll>
        <View className="gap-7">
          <ColorSection {...form.field('colors')} />
          <Proposals form={form} />
          <ContentSection form={form} preview={preview} />
          {settings.own && (
            <RevertSkinButton
              to={settings.inherited}
              busy={revert.busy}
              onRevert={() => revert.run({})}
            />
          )}
        </View>
      </Scroll>
    </Page>
  );
}
