import { ChakraPetch_700Bold } from "@expo-google-fonts/chakra-petch/700Bold";
import { useFonts } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import DialogHost from "@/components/DialogHost";
import DoubleTapShield from "@/components/DoubleTapShield";
import ThemeScope from "@/components/ThemeScope";
import { usePalette } from "@/hooks/useSettings";
import { loadStored, useStored } from "@/hooks/useStored";
import LoadFailedScreen from "@/screens/LoadFailedScreen";
import RecoveryScreen from "@/screens/RecoveryScreen";
import { runBackgroundJobs } from "./backgroundJobs";
import Navigator from "./Navigator";

void preventAutoHideAsync();

export default function App() {
  const phase = useStored((state) => state.phase);
  const { page } = usePalette();
  // Should the font fail, the system's stands in for it.
  const [fontLoaded, fontError] = useFonts({ ChakraPetch: ChakraPetch_700Bold });
  const shown = phase !== "loading" && (fontLoaded || fontError !== null);

  useEffect(() => void loadStored(), []);
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => (shown ? void hideAsync() : undefined), [shown]);
  useEffect(() => (shown && phase === "ready" ? runBackgroundJobs() : undefined), [shown, phase]);

  if (!shown) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeScope>
          <View role="main" className="w-full flex-1 self-center bg-black web:max-w-[480px]">
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              {phase === "ready" ? <Navigator /> : <LoadFailedScreen />}
            </ErrorBoundary>
          </View>
          <DialogHost />
          <DoubleTapShield />
          <StatusBar style="light" />
        </ThemeScope>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
