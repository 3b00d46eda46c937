import { DarkTheme, DefaultTheme, ThemeProvider } from "@react-navigation/native";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { KeyboardAvoidingView } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaView } from "react-native-safe-area-context";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { watchConnection } from "@/services/connection";
import { describePage } from "@/services/device";
import { restoreSession } from "@/services/session";
import { useAccount } from "@/stores/account";
import { usePreferences } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import { OfflineBanner } from "./OfflineBanner";
import { Overlays } from "./Overlays";

/** Around every screen: the theme, the top safe area, room for the keyboard, the offline banner, toasts and questions. */
export function RootLayout() {
	const styles = useStyles();
	const { colors, mode } = useTheme();
	const language = usePreferences((state) => state.language);
	const ready = useSession((state) => state.ready);
	const signedIn = useSession((state) => Boolean(state.session));
	const needsPassword = useAccount((state) => Boolean(state.me?.password_required));

	// A jump in the browser's history can mount this again, and a second restore would cancel the calls in flight.
	useEffect(() => void (ready || restoreSession()), [ready]);
	useEffect(() => (ready ? watchConnection() : undefined), [ready]);
	useEffect(() => describePage({ language, mode, background: colors.page }), [language, mode, colors]);

	if (!ready) return null;
	const base = mode === "dark" ? DarkTheme : DefaultTheme;
	return (
		<ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page } }}>
			<GestureHandlerRootView style={styles.page}>
				<StatusBar style={mode === "dark" ? "light" : "dark"} />
				<KeyboardAvoidingView behavior="padding" style={styles.page}>
					<SafeAreaView edges={["top", "left", "right"]} style={styles.page}>
						<OfflineBanner />
						<Stack screenOptions={{ headerShown: false }}>
							<Stack.Protected guard={signedIn && !needsPassword}>
								<Stack.Screen name="(app)" />
							</Stack.Protected>
							<Stack.Protected guard={signedIn && needsPassword}>
								<Stack.Screen name="new-password" />
							</Stack.Protected>
							<Stack.Protected guard={!signedIn}>
								<Stack.Screen name="sign-in" />
								<Stack.Screen name="sign-up" />
								<Stack.Screen name="magic-link" />
							</Stack.Protected>
						</Stack>
						<Overlays />
					</SafeAreaView>
				</KeyboardAvoidingView>
			</GestureHandlerRootView>
		</ThemeProvider>
	);
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));
