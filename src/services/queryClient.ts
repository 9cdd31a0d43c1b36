import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));

/** In memory only, and emptied when the user changes: reports are never stored on a device. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // The device's own idea of being offline is unreliable, so every call is tried, and a failed one shows its retry button.
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
