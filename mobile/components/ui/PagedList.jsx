import { useState } from "react";
import { ActivityIndicator, FlatList, View } from "react-native";
import { WIDTHS } from "@/constants/tokens";
import { useT } from "@/hooks/useT";
import { makeStyles, useLayout, useTheme } from "@/hooks/useTheme";
import { useOnline } from "@/stores/connection";
import { ErrorState } from "./EmptyState";
import { ErrorNote } from "./Note";
import { Skeleton } from "./Skeleton";

/**
 * Draws a list from useRecordList in as many columns of `itemWidth` as fit, with its loading, failed and `empty`
 * states, pull to refresh, and more as the user nears the end.
 */
export function PagedList({ list, renderItem, empty, itemWidth = 340 }) {
	const t = useT();
	const styles = useStyles();
	const { colors } = useTheme();
	const online = useOnline();
	const [pulled, setPulled] = useState(false);
	const columns = Math.max(1, Math.floor(Math.min(useLayout().width, WIDTHS.page) / itemWidth));

	async function pull() {
		setPulled(true);
		await list.refresh();
		setPulled(false);
	}

	const placeholder = list.error ? <ErrorState error={list.error} onRetry={list.refresh} /> : <Skeleton />;
	// Offline, the banner already says that the list may be out of date.
	const stale = list.error && online && (list.loaded || list.items.length > 0);

	return (
		<View style={styles.frame}>
			<FlatList
				key={columns}
				numColumns={columns}
				data={list.items}
				keyExtractor={(item) => item.id}
				renderItem={({ item }) => <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderItem(item)}</View>}
				ListHeaderComponent={
					stale ? (
						<View style={styles.cell}>
							<ErrorNote error={list.error} onRetry={list.refresh} />
						</View>
					) : null
				}
				ListEmptyComponent={<View style={[styles.cell, styles.fill]}>{list.loaded ? empty : placeholder}</View>}
				ListFooterComponent={
					list.hasMore && online ? <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} /> : null
				}
				onEndReached={list.loadMore}
				refreshing={pulled}
				onRefresh={pull}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
			/>
		</View>
	);
}

const useStyles = makeStyles(({ space }) => ({
	frame: { flex: 1, marginHorizontal: -space.xs, marginTop: -space.xs },
	content: { flexGrow: 1, paddingBottom: space.md },
	cell: { padding: space.xs },
	fill: { flexGrow: 1 },
}));
