import { View } from 'react-native';
import { Scroll } from '../../../components/layout/Scroll';
import { useAutopilot, useAutopilotStatus } from '../../../hooks/autopilot/useAutopilot';
import { Loaded } from '../../common/Loaded';
import { AutopilotControls } from './AutopilotControls';
import { HeldReviews } from './HeldReviews';
import { StatusSection } from './StatusSection';

export function AutopilotSettings() {
  const settings = useAutopilot();
  const status = useAutopilotStatus();
  return (
    <Scroll onRefresh={() => Promise.all([settings.refetch(), status.refetch()])}>
      <Loaded query={settings}>
        {saved => (
          <View className="gap-7">
            <AutopilotControls saved={saved} />
            <Loaded query={status}>
              {current => (
                <>
                  <StatusSection status={current} settings={saved} />
                  {saved.enabled && current.heldCount > 0 && <HeldReviews status={current} />}
                </>
              )}
            </Loaded>
          </View>
        )}
      </Loaded>
    </Scroll>
  );
}
