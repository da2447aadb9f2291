import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { useStore } from "zustand";

import { BackgroundTasks } from "@/components/BackgroundTasks";
import { CrashScreen, RouteCrashScreen } from "@/components/storage/CrashScreen";
import { LoadFailureScreen } from "@/components/storage/LoadFailureScreen";
import { RecoveryToast } from "@/components/storage/RecoveryToast";
import { GestureRoot } from "@/components/ui/Swipeable";
import { ThemeView } from "@/components/ui/ThemeView";
import { useAppStore } from "@/context/AppContext";
import { useAppFonts } from "@/hooks/useAppFonts";
import { usePalette } from "@/hooks/usePalette";

export const unstable_settings = {
  // Keeps the tabs under any screen that is opened by a link, so that Back has a target.
  anchor: "(tabs)",
  screenErrorBoundary: RouteCrashScreen,
};

export const ErrorBoundary = CrashScreen;

const FORM_OPTIONS = { animation: "slide_from_bottom", animationDuration: 250 } as const;

export default function RootLayout(): ReactNode {
  const canRenderText = useAppFonts();
  const palette = usePalette();
  const loadStatus = useStore(useAppStore(), (state) => state.loadStatus);
  const isLoading = !canRenderText || loadStatus === "loading";

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (loadStatus !== "ready") return <LoadFailureScreen failure={loadStatus} />;

  return (
    <GestureRoot>
      <ThemeView className="flex-1 bg-page">
        <StatusBar style="auto" />
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="pass/new" options={FORM_OPTIONS} />
          <Stack.Screen name="session/new" options={FORM_OPTIONS} />
        </Stack>
        <BackgroundTasks />
        <RecoveryToast />
      </ThemeView>
    </GestureRoot>
  );
}
