import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { Screen } from "./components/Screen";
import { ReadErrorMessage } from "./components/StateMessage";
import { Toast } from "./components/Toast";
import { FONT_ASSETS } from "./constants/typography";
import { SaveErrorProvider } from "./context/SaveErrorProvider";
import { useAppLifecycle } from "./hooks/useAppLifecycle";
import { RootNavigator } from "./navigation/RootNavigator";
import type { Services } from "./platform/services";
import { CrashScreen } from "./screens/CrashScreen";
import { LaunchScreen } from "./screens/LaunchScreen";
import { createAppStore } from "./store/store";

function AppContent({ onRestart }: { onRestart(): void }): ReactElement {
  const launchStatus = useAppLifecycle();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (launchStatus === "launching" || !(areFontsLoaded || fontError)) return <LaunchScreen />;
  if (launchStatus === "failed")
    return (
      <Screen>
        <ReadErrorMessage onRetry={onRestart} />
      </Screen>
    );
  return (
    <SaveErrorProvider>
      <RootNavigator />
      <Toast />
    </SaveErrorProvider>
  );
}

/** Remounting it restarts the app with a new store. */
function AppInstance({
  services,
  onRestart,
}: {
  services: Services;
  onRestart(): void;
}): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <Provider store={store}>
      <ErrorBoundary fallback={<CrashScreen onRestart={onRestart} />}>
        <AppContent onRestart={onRestart} />
      </ErrorBoundary>
    </Provider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [restartCount, setRestartCount] = useState(0);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <AppInstance
          key={restartCount}
          services={services}
          onRestart={() => setRestartCount(restartCount + 1)}
        />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
