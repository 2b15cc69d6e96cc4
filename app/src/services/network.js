import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** Tells `listener` whether there is a connection, now and on each change. Gives a stop function. */
export function watchOnline(listener) {
  let firstReadingWanted = true;
  // Not `isInternetReachable`: the server may be on the shop's own Wi-Fi.
  const report = ({ isConnected }) => {
    firstReadingWanted = false;
    listener(isConnected !== false);
  };
  const subscription = addNetworkStateListener(report);
  getNetworkStateAsync().then(
    (state) => firstReadingWanted && report(state),
    // Unknown counts as online: the next request finds out.
    () => firstReadingWanted && report({}),
  );
  return () => {
    firstReadingWanted = false;
    subscription.remove();
  };
}
