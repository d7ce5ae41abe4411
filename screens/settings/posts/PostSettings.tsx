import { useTranslation } from 'react-i18next';
import { autopilotApi, type Autopilot } from '@shopbell/shared/api/autopilot';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Scroll } from '../../../components/layout/Scroll';
import { SwitchRow } from '../../../components/ListRow';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { RowGroup } from '../../../components/RowGroup';
import { TitledSection } from '../../../components/TitledSection';
import { useShop } from '../../../contexts/ShopsContext';
import { useEndpoint } from '../../../hooks/api/useEndpoint';
import { useOnline } from '../../../hooks/api/useOnline';
import { useAutoPosts } from '../../../hooks/posts/useAutoPosts';
import { Loaded } from '../../common/Loaded';

export function PostSettings() {
  const query = useEndpoint(autopilotApi.read, { shopId: useShop().id });
  return (
    <Scroll>
      <Loaded query={query}>{saved => <AutoPosts saved={saved} />}</Loaded>
    </Scroll>
  );
}

function AutoPosts({ saved }: { saved: Autopilot }) {
  const { t } = useTranslation();
  const online = useOnline();
  const auto = useAutoPosts(saved);
  return (
    <TitledSection title={t('posts.auto.title')} detail={t('posts.auto.detail')}>
      <RowGroup>
        <SwitchRow
          label={t('posts.auto.create')}
          detail={t('posts.auto.createDetail')}
          value={auto.creating}
          onChange={auto.setCreating}
          disabled={!online}
        />
        <SwitchRow
          label={t('posts.auto.approve')}
          detail={t(auto.approving ? 'posts.auto.approveOn' : 'posts.auto.approveOff')}
          value={auto.approving}
          onChange={auto.setApproving}
          disabled={!online || !auto.creating}
        />
      </RowGroup>
      <ConfirmDialog
        open={auto.asking}
        onClose={auto.dismiss}
        title={t('posts.auto.confirmTitle')}
        message={t('posts.auto.confirmMessage')}
        confirmLabel={t('posts.auto.confirm')}
        onConfirm={auto.confirm}
      >
        {auto.creating ? null : (
          <CapsuleButton
            variant="quiet"
            size="small"
            label={t('posts.auto.draftsOnly')}
            onPress={auto.createDraftsOnly}
          />
        )}
      </ConfirmDialog>
    </TitledSection>
  );
}
