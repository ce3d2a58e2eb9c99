import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const RETRY_MS = 60_000;

/** Calls `attempt` now and at each later chance that the server can be reached, for work that is owed to it. */
export function useWhenReachable(attempt: () => void): void {
  useEffect(() => {
    attempt();
    const network = addNetworkStateListener(({ isConnected }) => isConnected && attempt());
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && attempt());
    const timer = setInterval(attempt, RETRY_MS);
    return () => {
      network.remove();
      foreground.remove();
      clearInterval(timer);
    };
  }, [attempt]);
}
