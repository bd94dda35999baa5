import NetInfo from '@react-native-community/netinfo';

// The default probe calls a Google address, and its answer would say nothing
// about a server on the home network.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back with the present state and each change. Returns a stop function. */
export function watchNetwork(onChange: (isUp: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
}
