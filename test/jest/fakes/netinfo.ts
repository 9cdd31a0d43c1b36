type Listener = (state: { isConnected: boolean; isInternetReachable: boolean }) => void;

const listeners = new Set<Listener>();
let isOnline = true;

const tell = (listener: Listener) =>
  listener({ isConnected: isOnline, isInternetReachable: isOnline });

export const network = {
  reachabilityUrl: null as string | null,
  /** Changes what the device reports; requests still go through. */
  setOnline(value: boolean) {
    isOnline = value;
    listeners.forEach(tell);
  },
};

export default {
  configure({ reachabilityUrl }: { reachabilityUrl: string }) {
    network.reachabilityUrl = reachabilityUrl;
    listeners.clear();
  },
  addEventListener(listener: Listener) {
    listeners.add(listener);
    tell(listener);
    return () => listeners.delete(listener);
  },
};
