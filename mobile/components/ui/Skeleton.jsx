import { View } from "react-native";
import { useT } from "@/hooks/useT";
import { makeStyles } from "@/hooks/useTheme";
import { Card } from "./Card";
import { Stack } from "./Stack";

const LINE_WIDTHS = ["55%", "80%", "35%"];

/** Blank cards in place of those that are loading. */
export function Skeleton({ count = 4 }) {
	const t = useT();
	const styles = useStyles();
	return (
		<Stack role="progressbar" aria-label={t("common.loading")}>
			{Array.from({ length: count }, (_, index) => (
				<Card key={index} style={{ opacity: 1 - index / (count + 1) }}>
					{LINE_WIDTHS.map((width) => (
						<View key={width} style={[styles.line, { width }]} />
					))}
				</Card>
			))}
		</Stack>
	);
}

const useStyles = makeStyles(({ colors, radius }) => ({
	line: { height: 12, borderRadius: radius.xs, backgroundColor: colors.border },
}));
