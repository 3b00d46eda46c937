import { router, usePathname } from "expo-router";
import { Button, Stack, Text } from "@/components/ui";
import { WIDTHS } from "@/constants/tokens";
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen";
import { useT } from "@/hooks/useT";
import { makeStyles } from "@/hooks/useTheme";
import { useChanges } from "@/stores/queue";
import { Refusal } from "./Refusal";

/** Above every screen: the latest refused change, one at a time so that the screen stays usable. */
export function RefusedChanges() {
	const t = useT();
	const styles = useStyles();
	const onItsOwnScreen = usePathname().startsWith("/unsent/");
	const typing = useKeyboardOpen();
	const refused = useChanges().filter(({ error }) => error);
	const change = refused.at(-1);
	if (!change || onItsOwnScreen || typing) return null;

	return (
		<Stack gap="xs" style={styles.frame}>
			<Refusal change={change}>
				{(change.kind !== "move" || change.body.note) && (
					<Button variant="secondary" title={t("common.show")} onPress={() => router.push(`/unsent/${change.id}`)} />
				)}
			</Refusal>
			{refused.length > 1 && (
				<Text variant="small" tone="danger">
					{t("offline.moreRefused", { count: refused.length - 1 })}
				</Text>
			)}
		</Stack>
	);
}

const useStyles = makeStyles(({ space }) => ({
	frame: { width: "100%", maxWidth: WIDTHS.form, alignSelf: "center", padding: space.sm },
}));
