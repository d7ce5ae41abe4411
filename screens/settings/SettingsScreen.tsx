import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PageTabs } from '../../components/PageTabs';
import { useShop } from '../../contexts/ShopsContext';
import type { ScreenProps, SettingsTab } from '../../navigation/types';
import { Screen } from '../common/Screen';
import { LanguageSettings } from './LanguageSettings';
import { ReplySettings } from './reply/ReplySettings';

const panels: { tab: SettingsTab; Panel: ComponentType; forManagers?: boolean }[] = [
  { tab: 'reply', Panel: ReplySettings, forManagers: true },
  { tab: 'language', Panel: LanguageSettings },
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
      title={t('more.settings')}
      header={
        <PageTabs
          label={t('more.settings')}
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
