export const NetworkStateType = {
  NONE: 'NONE',
  CELLULAR: 'CELLULAR',
  WIFI: 'WIFI',
  ETHERNET: 'ETHERNET',
};

const listeners = new Set<(state: object) => void>();
let networkState = {type: 'WIFI', isConnected: true};

export const getNetworkStateAsync = async () => networkState;

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
}

/** Changes the phone's connection. */
export function setNetworkStateType(type: string) {
  networkState = {type, isConnected: type !== 'NONE'};
  listeners.forEach(listener => listener(networkState));
}
