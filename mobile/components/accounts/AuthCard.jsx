import { StyleSheet } from "react-native";
import { Logo } from "@/components/shell/Logo";
import { Card, Screen, Stack, Text, Tray } from "@/components/ui";
import { LANGUAGE_OPTIONS } from "@/constants/languages";
import { SPACE } from "@/constants/tokens";
import { useT } from "@/hooks/useT";
import { usePreferences } from "@/stores/preferences";

/** The centred card of the screens shown before signing in. */
export function AuthCard({ title, message, children }) {
	const t = useT();
	const language = usePreferences((state) => state.language);
	return (
		<Screen width="narrow">
			<Stack gap="lg" style={styles.centre}>
				<Stack gap="xs" style={styles.brand}>
					<Logo size={56} />
					<Text variant="title">Hotel Ops</Text>
					<Text variant="small" tone="muted" centred>
						{t("auth.tagline")}
					</Text>
				</Stack>
				<Card stripe="accent" style={styles.card}>
					<Text role="heading" aria-level={1} variant="heading">
						{title}
					</Text>
					{message ? (
						<Text variant="small" tone="muted">
							{message}
						</Text>
					) : null}
					{children}
				</Card>
				<Tray
					label={t("settings.language")}
					options={LANGUAGE_OPTIONS}
					value={language}
					onChange={(chosen) => usePreferences.setState({ language: chosen })}
				/>
			</Stack>
		</Screen>
	);
}

const styles = StyleSheet.create({
	centre: { flexGrow: 1, justifyContent: "center", paddingTop: SPACE.lg },
	brand: { alignItems: "center" },
	card: { padding: SPACE.xl },
});
