import { View } from "react-native";
import { tinted, WIDTHS } from "@/constants/tokens";
import { useT } from "@/hooks/useT";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { errorText } from "@/locales";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Stack } from "./Stack";
import { Text } from "./Text";

/** Says why there is nothing here and what to do next. Its children are its buttons. */
export function EmptyState({ icon, tone = "accent", title, message, children }) {
	const styles = useStyles();
	const { colors } = useTheme();
	return (
		<Stack style={styles.frame}>
			<View style={[styles.emblem, tinted(colors[tone])]}>
				<Icon name={icon} size={32} tone={tone} />
			</View>
			<Text role="heading" aria-level={2} variant="heading" centred>
				{title}
			</Text>
			{message ? (
				<Text tone="muted" centred>
					{message}
				</Text>
			) : null}
			<Stack gap="sm" style={styles.actions}>
				{children}
			</Stack>
		</Stack>
	);
}

/** Stands in for content that could not be loaded. */
export function ErrorState({ error, onRetry }) {
	const t = useT();
	return (
		<EmptyState icon="alert-circle-outline" tone="danger" title={t("common.loadFailed")} message={errorText(t, error)}>
			<Button variant="secondary" icon="refresh" title={t("common.tryAgain")} onPress={onRetry} />
		</EmptyState>
	);
}

const useStyles = makeStyles(({ radius, space }) => ({
	frame: {
		flexGrow: 1,
		width: "100%",
		maxWidth: WIDTHS.narrow,
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "center",
		padding: space.lg,
	},
	emblem: {
		width: 72,
		height: 72,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.xl,
		borderWidth: 1,
	},
	actions: { marginTop: space.sm, minWidth: 220, maxWidth: "100%" },
}));
