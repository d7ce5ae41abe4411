import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PageTabs } from '../../components/PageTabs';
import { useShop } from '../../contexts/ShopsContext';
import type { ScreenProps, SettingsTab } from '../../navigation/types';
import { Screen } from '../common/Screen';
import { ContactSettings } from './account/ContactSettings';
import { DeletionSettings } from './account/DeletionSettings';
import { DeviceSettings } from './account/DeviceSettings';
import { AutopilotSettings } from './autopilot/AutopilotSettings';
import { LanguageSettings } from './LanguageSettings';
import { PostSettings } from './posts/PostSettings';
import { ReplySettings } from './reply/ReplySettings';

const panels: { tab: SettingsTab; Panel: ComponentType; forManagers?: boolean }[] = [
  { tab: 'autopilot', Panel: AutopilotSettings, forManagers: true },
  { tab: 'reply', Panel: ReplySettings, forManagers: true },
  { tab: 'posts', Panel: PostSettings, forManagers: true },
  { tab: 'language', Panel: LanguageSettings },
  { tab: 'devices', Panel: DeviceSettings },
  { tab: 'contact', Panel: ContactSettings },
  { tab: 'deletion', Panel: DeletionSettings },
];

export function SettingsScreen({ route }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { canManage } = useShop();
  const offered = panels.filter(panel => canManage || !panel.forManagers);
  // A tab that was opened stays mounted, so that what was typed there outlasts a look at another.
  const [opened, setOpened] = useState([
    (offered.find(({ tab }) => tab === route.params?.tab) ?? offered[0])?.tab,
  ]);
  const [shown] = opened;

  const options = offered.map(({ tab }) => ({ value: tab, label: t(`more.settingsTabs.${tab}`) }));
  return (
    <Screen
      title={t('more.rows.Settings')}
      header={
        <PageTabs
          label={t('more.rows.Settings')}
          options={options}
          value={shown}
          onChange={tab => setOpened([tab, ...opened])}
        />
      }
    >
      {offered
        .filter(({ tab }) => opened.includes(tab))
        .map(({ tab, Panel }) => (
          <View key={tab} className={tab === shown ? 'flex-1' : 'hidden'}>
            <Panel />
          </View>
        ))}
    </Screen>
  );
}
