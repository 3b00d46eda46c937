import { Icon, Row, Text } from "@/components/ui";
import { tinted } from "@/constants/tokens";
import { useT } from "@/hooks/useT";
import { makeStyles } from "@/hooks/useTheme";
import { isPending } from "@/queue/changes";
import { useOnline } from "@/stores/connection";
import { useChanges } from "@/stores/queue";

export function OfflineBanner() {
	const t = useT();
	const styles = useStyles();
	const count = useChanges().filter(isPending).length;
	if (useOnline()) return null;
	return (
		<Row role="status" aria-live="polite" style={styles.banner}>
			<Icon name="cloud-offline" size={16} tone="warning" />
			<Text variant="small" tone="warning" bold>
				{t("common.offline")}
				{count > 0 && ` ${t("offline.waitingCount", { count })}.`}
			</Text>
		</Row>
	);
}

const useStyles = makeStyles(({ colors, space }) => ({
	banner: {
		...tinted(colors.warning),
		justifyContent: "center",
		paddingHorizontal: space.lg,
		paddingVertical: 6,
		borderBottomWidth: 1,
	},
}));
