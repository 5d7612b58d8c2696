import { combineSlices, configureStore, type EnhancedStore } from "@reduxjs/toolkit";
import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { Services } from "../platform/services";
import { accountSlice } from "./accountSlice";
import { clockSlice } from "./clockSlice";
import { librarySlice } from "./librarySlice";
import { progressSlice } from "./progressSlice";
import { reviewSlice } from "./reviewSlice";
import { settingsSlice } from "./settingsSlice";
import { toastSlice } from "./toastSlice";
import { voiceSlice } from "./voiceSlice";

const rootReducer = combineSlices(
  accountSlice,
  clockSlice,
  librarySlice,
  progressSlice,
  reviewSlice,
  settingsSlice,
  toastSlice,
  voiceSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks would traverse the whole phrase library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
