import { View } from "react-native";
import { tinted } from "@/constants/tokens";
import { useT } from "@/hooks/useT";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { errorText } from "@/locales";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

export const TONE_ICONS = {
	info: "information-circle",
	success: "checkmark-circle",
	warning: "warning",
	danger: "alert-circle",
};

/** A tinted message that stays on screen. Its children are its buttons. */
export function Note({ tone = "info", title, message, children }) {
	const styles = useStyles();
	const { colors } = useTheme();
	return (
		<View role={tone === "danger" ? "alert" : "status"} aria-live="polite" style={[styles.note, tinted(colors[tone])]}>
			<Row style={title && message && styles.top}>
				<Icon name={TONE_ICONS[tone]} tone={tone} />
				<Stack grow gap="xs">
					{title ? <Text bold>{title}</Text> : null}
					{message ? <Text variant="small">{message}</Text> : null}
				</Stack>
			</Row>
			{children ? <Row wrap>{children}</Row> : null}
		</View>
	);
}

/** Why a call failed, if it did. */
export function ErrorNote({ error, title, onRetry }) {
	const t = useT();
	if (!error) return null;
	return (
		<Note tone="danger" title={title} message={errorText(t, error)}>
			{onRetry && <Button variant="secondary" icon="refresh" title={t("common.tryAgain")} onPress={onRetry} />}
		</Note>
	);
}

const useStyles = makeStyles(({ radius, space }) => ({
	note: { gap: space.md, padding: space.md, borderWidth: 1, borderRadius: radius.md },
	top: { alignItems: "flex-start" },
}));
