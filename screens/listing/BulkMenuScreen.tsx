import { useTranslation } from 'react-i18next';
import { MAX_MENU_ITEMS } from '@shopbell/shared/api/menu';
import { InputField } from '../../components/fields/InputField';
import { Scroll } from '../../components/layout/Scroll';
import { RowGroup } from '../../components/RowGroup';
import { TitledSection } from '../../components/TitledSection';
import { useBulkMenu } from '../../hooks/listing/useBulkMenu';
import { useLeave } from '../../hooks/useLeave';
import { OnlineButton } from '../common/OnlineButton';
import { Screen } from '../common/Screen';
import { UnsavedGuard } from '../common/UnsavedGuard';
import { LinePreview } from './menu/LinePreview';

export function BulkMenuScreen() {
  const { t } = useTranslation();
  const { text, setText, lines, tooMany, ready, unread, save, busy } = useBulkMenu(useLeave());
  return (
    <Screen
      title={t('menu.bulk.title')}
      footer={
        <OnlineButton
          label={ready > 0 ? t('menu.bulk.add', { count: ready }) : t('common.add')}
          disabled={ready === 0 || tooMany}
          busy={busy}
          onPress={save}
        />
      }
    >
      <Scroll>
        <InputField
          label={t('menu.bulk.label')}
          hint={t('menu.bulk.hint')}
          error={tooMany ? t('menu.bulk.tooMany', { max: MAX_MENU_ITEMS }) : undefined}
          placeholder={t('menu.bulk.placeholder')}
          value={text}
          onChange={setText}
          readOnly={busy}
          autoCorrect={false}
          multiline
          numberOfLines={6}
        />
        {lines.length > 0 && !tooMany && (
          <TitledSection
            title={t('menu.bulk.preview')}
            detail={unread > 0 ? t('menu.bulk.unread', { count: unread }) : undefined}
          >
            <RowGroup>
              {lines.map((line, place) => (
                <LinePreview key={place} line={line} />
              ))}
            </RowGroup>
          </TitledSection>
        )}
      </Scroll>
      <UnsavedGuard when={lines.length > 0 && !busy} />
    </Screen>
  );
}
