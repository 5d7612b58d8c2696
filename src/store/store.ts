import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from "@reduxjs/toolkit";
import { createAuthSession, type AuthSession } from "../api/authSession";
import type { Services } from "../platform/services";
import { createSyncRunner, type SyncRunner } from "../sync/syncRunner";
import { createSyncTriggers, type SyncTriggers } from "../sync/syncTriggers";
import { accountSlice } from "./accountSlice";
import { clockSlice } from "./clockSlice";
import { leaderboardSlice } from "./leaderboardSlice";
import { librarySlice } from "./librarySlice";
import { progressSlice } from "./progressSlice";
import { reviewSlice } from "./reviewSlice";
import { settingsSlice } from "./settingsSlice";
import { createSyncMiddleware } from "./syncListener";
import { syncSlice } from "./syncSlice";
import { toastSlice } from "./toastSlice";
import { voiceSlice } from "./voiceSlice";

const rootReducer = combineSlices(
  accountSlice,
  clockSlice,
  leaderboardSlice,
  librarySlice,
  progressSlice,
  reviewSlice,
  settingsSlice,
  syncSlice,
  toastSlice,
  voiceSlice,
);

/** The third argument of every thunk: the services, and the sync machinery of one store. */
export interface ThunkServices extends Services {
  authSession: AuthSession;
  syncRunner: SyncRunner;
  syncTriggers: SyncTriggers;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

/**
 * Creating a store starts nothing. `launchApp()` starts its timers and listeners, and
 * `store.dispatch(stopApp())` stops them; both are in `launchThunks.ts`.
 */
export function createAppStore(services: Services): AppStore {
  const thunkServices: ThunkServices = {
    ...services,
    authSession: createAuthSession(services.api, services.tokenStorage),
    syncRunner: createSyncRunner(),
    syncTriggers: createSyncTriggers(services.network, services.random),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkServices },
        // Both development checks would traverse the whole phrase library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createSyncMiddleware(thunkServices.syncTriggers)),
  });
}
