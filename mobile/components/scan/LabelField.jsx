import { Image } from "expo-image";
import { createContext, use } from "react";
import { Badge, Field, Icon, Row, Stack, Tap, Text } from "@/components/ui";
import { MONOSPACE, tinted } from "@/constants/tokens";
import { useT } from "@/hooks/useT";
import { makeStyles } from "@/hooks/useTheme";
import { doubtAbout } from "@/utils/reading";

/** `{ draft, choose(field, value) }`, from the form under review. */
export const ReviewContext = createContext(null);

/**
 * A field that the reader fills. If it was unsure, the field is marked until the user types in it or taps a candidate,
 * and shows the piece of the photo that it came from.
 */
export function LabelField(props) {
	const t = useT();
	const styles = useStyles();
	const { draft, choose } = use(ReviewContext);
	const { name, label } = props;
	const doubt = doubtAbout(draft.reading, name);
	const settled = draft.touched.includes(name);
	const unchecked = doubt && !settled;

	let badge = null;
	if (doubt)
		badge = settled ? (
			<Badge tone="success" label={t("scan.checked")} />
		) : (
			<Badge tone="warning" label={t("scan.check")} />
		);
	else if (draft.reading && !draft.values[name] && !settled) badge = <Badge label={t("scan.notRead")} />;

	return (
		<Stack gap="sm">
			<Field
				{...props}
				badge={badge}
				tone={unchecked ? "warning" : undefined}
				accessibilityHint={unchecked ? t("scan.check") : undefined}
			/>
			{doubt && (
				<Stack gap="sm" role="group" aria-label={t("scan.candidates", { field: label })} style={styles.evidence}>
					{doubt.crop && (
						<Image
							source={{ uri: doubt.crop }}
							accessibilityLabel={t("scan.crop", { field: label })}
							contentFit="contain"
							style={styles.crop}
						/>
					)}
					<Text variant="small" tone="muted">
						{t("scan.chooseHint")}
					</Text>
					<Row wrap>
						{doubt.candidates.map((value) => {
							const chosen = settled && value === draft.values[name];
							return (
								<Tap
									key={value}
									label={t("scan.use", { value })}
									onPress={() => choose(name, value)}
									style={[styles.candidate, chosen && styles.chosen]}
								>
									{chosen && <Icon name="checkmark" size={16} tone="success" />}
									<Text bold style={styles.code}>
										{value}
									</Text>
								</Tap>
							);
						})}
					</Row>
				</Stack>
			)}
		</Stack>
	);
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
	evidence: { padding: space.sm, backgroundColor: colors.raised, borderRadius: radius.md },
	crop: { height: 64, borderRadius: radius.sm },
	candidate: {
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: space.xs,
		paddingHorizontal: space.md,
		backgroundColor: colors.card,
		borderWidth: 1,
		borderColor: colors.outline,
		borderRadius: radius.sm,
	},
	chosen: tinted(colors.success),
	// Candidates often differ only by O and 0, or I and 1.
	code: { fontFamily: MONOSPACE },
}));
