import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Dialog, DialogActions, Icon, Row, Text } from "@/components/ui";
import { TONE_ICONS } from "@/components/ui/Note";
import { WIDTHS } from "@/constants/tokens";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { useOverlays } from "@/stores/overlays";

const TOAST_MS = { success: 3000, info: 4000, danger: 8000 };

/** Draws what `toast` and `confirm` ask for. */
export function Overlays() {
	const { toast, question } = useOverlays();
	return (
		<>
			{toast && <Toast toast={toast} />}
			{question && <Question {...question} />}
		</>
	);
}

function Toast({ toast }) {
	const styles = useStyles();
	const { colors } = useTheme();
	const { top } = useSafeAreaInsets();

	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(toast.message);
		const timer = setTimeout(() => useOverlays.setState({ toast: null }), TOAST_MS[toast.tone]);
		return () => clearTimeout(timer);
	}, [toast]);

	return (
		<View style={[styles.layer, { top }]}>
			<Row role="status" style={[styles.toast, { borderColor: colors[toast.tone] }]}>
				<Icon name={TONE_ICONS[toast.tone]} tone={toast.tone} />
				<Text bold>{toast.message}</Text>
			</Row>
		</View>
	);
}

function Question({ title, message, action, cancel, danger, answer }) {
	const actions = (
		<DialogActions
			title={action}
			variant={danger ? "danger" : "primary"}
			onPress={() => answer(true)}
			cancel={cancel}
			onCancel={() => answer(false)}
		/>
	);
	return (
		<Dialog title={title} actions={actions} onClose={() => answer(false)}>
			{message ? <Text tone="muted">{message}</Text> : null}
		</Dialog>
	);
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
	layer: { position: "absolute", left: 0, right: 0, alignItems: "center", padding: space.sm, pointerEvents: "none" },
	toast: {
		width: "100%",
		maxWidth: WIDTHS.narrow,
		minHeight: 52,
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
		backgroundColor: colors.raised,
		borderWidth: 1,
		borderRadius: radius.md,
	},
}));
