import { addNetworkStateListener } from "expo-network";

/** Only a hint to retry: events repeat, and do not show that the API can be reached. */
export interface Network {
  /** Returns the function that removes `listener`. */
  addReconnectListener(listener: () => void): () => void;
}

export const deviceNetwork: Network = {
  addReconnectListener(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
