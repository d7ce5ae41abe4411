import './theme/global.css';
import { useEffect, useState } from 'react';
import BootSplash from 'react-native-bootsplash';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppRoutes } from './navigation/AppRoutes';
import { AppFrame } from './screens/common/AppFrame';
import { startUp } from './services/startUp';

const started = startUp();

export function App() {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void started.then(() => {
      setReady(true);
      return BootSplash.hide({ fade: true });
    });
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppFrame>{ready && <AppRoutes />}</AppFrame>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
