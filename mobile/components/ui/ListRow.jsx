import { View } from "react-native";
import { makeStyles } from "@/hooks/useTheme";
import { spoken } from "@/utils/spoken";
import { Icon } from "./Icon";
import { Stack } from "./Stack";
import { Tap } from "./Tap";
import { Text } from "./Text";

/** A row of a menu or a short list, for a flush Card. `trailing` replaces the chevron of a row that can be tapped. */
export function ListRow({ icon, title, subtitle, tone, trailing, onPress, ...props }) {
	const styles = useStyles();
	const Frame = onPress ? Tap : View;
	return (
		<Frame {...(onPress && { onPress, label: spoken(title, subtitle) })} style={styles.row} {...props}>
			{icon && <Icon name={icon} size={22} tone={tone ?? "accent"} />}
			<Stack grow gap={null}>
				<Text bold tone={tone}>
					{title}
				</Text>
				{subtitle ? (
					<Text variant="small" tone="muted">
						{subtitle}
					</Text>
				) : null}
			</Stack>
			{trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} /> : trailing}
		</Frame>
	);
}

const useStyles = makeStyles(({ colors, space }) => ({
	row: {
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
		// The card clips the first row's line.
		marginTop: -1,
		borderTopWidth: 1,
		borderColor: colors.border,
	},
}));
