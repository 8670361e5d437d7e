import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkService } from '../services';

function isOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
    return isConnected !== false && isInternetReachable !== false;
}

export const deviceNetwork: NetworkService = {
    isOnline: async () => isOnline(await getNetworkStateAsync()),
    onChange(listener) {
        const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
        return () => subscription.remove();
    },
};
