import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PageTabs } from '../../components/PageTabs';
import { useAccount } from '../../contexts/AccountContext';
import { useShops } from '../../contexts/ShopsContext';
import type { SettingsTab, StackParams } from '../../navigation/types';
import { Screen } from '../common/Screen';
import { ContactSettings } from './account/ContactSettings';
import { DeletionSettings } from './account/DeletionSettings';
import { DeviceSettings } from './account/DeviceSettings';
import { AutopilotSettings } from './autopilot/AutopilotSettings';
import { LanguageSettings } from './LanguageSettings';
import { PostSettings } from './posts/PostSettings';
import { ReplySettings } from './reply/ReplySettings';

const panels: { tab: SettingsTab; Panel: ComponentType; needs?: 'canManage' | 'ownAccount' }[] = [
  { tab: 'autopilot', Panel: AutopilotSettings, needs: 'canManage' },
  { tab: 'reply', Panel: ReplySettings, needs: 'canManage' },
  { tab: 'posts', Panel: PostSettings, needs: 'canManage' },
  { tab: 'language', Panel: LanguageSettings },
  { tab: 'devices', Panel: DeviceSettings, needs: 'ownAccount' },
  { tab: 'contact', Panel: ContactSettings },
  { tab: 'deletion', Panel: DeletionSettings, needs: 'ownAccount' },
];

/** In an agency's console there is no current shop, and only the account's tabs show. */
export function SettingsScreen({ route }: { route: { params?: StackParams['Settings'] } }) {
  const { t } = useTranslation();
  const has = { canManage: useShops().current?.canManage, ownAccount: !useAccount().proxy };
  const offered = panels.filter(({ needs }) => !needs || has[needs]);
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
