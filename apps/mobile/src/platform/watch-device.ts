import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { DeviceListener } from './platform';

// Left alone, NetInfo spends the student's data on polling Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchDevice(listener: DeviceListener): () => void {
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    listener.onConnectivity(isConnected !== false),
  );
  const appState = AppState.addEventListener('change', (state) =>
    listener.onForeground(state === 'active'),
  );
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
