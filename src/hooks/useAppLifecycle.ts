import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useAppDispatch } from "../store/hooks";
import { launchApp, resumeApp, stopApp } from "../store/launchThunks";
import { refreshProgressIfClockChanged } from "../store/progressThunks";

type LaunchStatus = "launching" | "ready" | "failed";

const CLOCK_CHECK_INTERVAL_MS = 15_000;

/** A failed refresh leaves the previous values on display, and the next one tries again. */
function ignoreRefreshError(): void {}

/** Launches the store, and refreshes it on foreground and when the date changes. */
export function useAppLifecycle(): LaunchStatus {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<LaunchStatus>("launching");

  useEffect(() => {
    dispatch(launchApp()).then(
      () => setStatus("ready"),
      () => setStatus("failed"),
    );
    return () => dispatch(stopApp());
  }, [dispatch]);

  useEffect(() => {
    if (status !== "ready") return;
    const timer = setInterval(
      () => dispatch(refreshProgressIfClockChanged()).catch(ignoreRefreshError),
      CLOCK_CHECK_INTERVAL_MS,
    );
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") dispatch(resumeApp()).catch(ignoreRefreshError);
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [dispatch, status]);

  return status;
}
