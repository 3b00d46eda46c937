import { memo, useMemo, useState } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import { Row, Text } from "@/components/ui";
import { WIDTHS } from "@/constants/tokens";
import { useT } from "@/hooks/useT";
import { makeStyles, useLayout, useTheme } from "@/hooks/useTheme";
import { gridLines } from "@/utils/board";
import { RoomTile } from "./RoomTile";

/** The grid's measures follow the text size. Being known in advance, they let the list jump anywhere at once. */
function useMeasures() {
	const { type, space } = useTheme();
	const { width, wide } = useLayout();
	const scale = Math.min(useWindowDimensions().fontScale, 1.5);
	return useMemo(() => {
		const tileWidth = type.tiny * scale * (wide ? 10 : 8);
		return {
			columns: Math.max(2, Math.floor((Math.min(width, WIDTHS.page) - space.xxl) / tileWidth)),
			rowHeight: Math.round((type.heading + 2 * type.tiny) * 1.35 * scale) + space.xxxl,
			headingHeight: Math.round(type.body * 1.35 * scale) + space.lg,
		};
	}, [type, space, width, wide, scale]);
}

/** Rooms as tiles, floor by floor. Only the rows near the screen are drawn. */
export function RoomGrid({ rooms, header, empty, onRefresh }) {
	const styles = useStyles();
	const measures = useMeasures();
	const lines = useMemo(() => gridLines(rooms, measures), [rooms, measures]);
	const [headerHeight, setHeaderHeight] = useState(0);
	const [pulled, setPulled] = useState(false);

	async function pull() {
		setPulled(true);
		await onRefresh();
		setPulled(false);
	}

	return (
		<View style={styles.frame}>
			<FlatList
				data={lines}
				renderItem={({ item }) =>
					item.rooms ? (
						<TileRow rooms={item.rooms} height={item.length} columns={measures.columns} />
					) : (
						<FloorHeading floor={item.floor} count={item.count} height={item.length} />
					)
				}
				getItemLayout={(_, index) => ({
					index,
					length: lines[index].length,
					offset: headerHeight + lines[index].offset,
				})}
				ListHeaderComponent={
					<View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)} style={styles.header}>
						{header}
					</View>
				}
				ListEmptyComponent={empty}
				windowSize={5}
				maxToRenderPerBatch={4}
				refreshing={pulled}
				onRefresh={pull}
				contentContainerStyle={styles.content}
			/>
		</View>
	);
}

function TileRow({ rooms, height, columns }) {
	const styles = useStyles();
	return (
		<View style={[styles.row, { height }]}>
			{rooms.map((room) => (
				<View key={room.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
					<RoomTile room={room} />
				</View>
			))}
		</View>
	);
}

const FloorHeading = memo(function FloorHeading({ floor, count, height }) {
	const t = useT();
	const styles = useStyles();
	return (
		<Row style={[styles.heading, { height }]}>
			<Text role="heading" aria-level={2} bold>
				{t("rooms.floorNumber", { floor })}
			</Text>
			<View style={styles.rule} />
			<Text variant="small" tone="muted">
				{t("rooms.count", { count })}
			</Text>
		</Row>
	);
});

const useStyles = makeStyles(({ colors, space }) => ({
	frame: { flex: 1, marginHorizontal: -space.xs, marginTop: -space.xs },
	content: { flexGrow: 1, paddingBottom: space.md },
	header: { gap: space.sm, paddingHorizontal: space.xs, paddingTop: space.xs },
	row: { flexDirection: "row" },
	cell: { padding: space.xs },
	heading: { paddingHorizontal: space.xs, paddingTop: space.xs },
	rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
