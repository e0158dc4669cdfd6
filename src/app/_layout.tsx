import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Prompts } from '@/components/ui/Prompts';
import { ScreenFailure } from '@/components/ui/ScreenFailure';
import { useStackOptions } from '@/components/ui/useStackOptions';
import { FONT_FILES } from '@/constants/type';
import { queryCache } from '@/hooks/useStored';
import { reportCrash, startCrashReports } from '@/lib/crashReports';
import { finishErasing } from '@/services/account/erase';
import { useSession } from '@/stores/session';

void SplashScreen.preventAutoHideAsync();
void startCrashReports();
finishErasing().catch(reportCrash);

export default function AppFrame(): ReactNode {
    const signedIn = useSession((session) => session.author !== null);
    const screenOptions = useStackOptions();
    const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
    const ready = fontsLoaded || fontError !== null;

    useEffect(() => {
        if (ready) void SplashScreen.hideAsync();
    }, [ready]);

    if (!ready) return null;
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <QueryClientProvider client={queryCache}>
                    <StatusBar style="auto" />
                    <Stack
                        screenOptions={screenOptions}
                        unstable_screenErrorBoundary={ScreenFailure}>
                        <Stack.Protected guard={signedIn}>
                            <Stack.Screen name="(signed-in)" />
                        </Stack.Protected>
                        <Stack.Protected guard={!signedIn}>
                            <Stack.Screen name="sign-in" />
                        </Stack.Protected>
                    </Stack>
                    <Prompts />
                </QueryClientProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
