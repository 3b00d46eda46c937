import { LoadFailure } from "@/components/queue/LoadFailure";
import { Button, Skeleton, Text } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { useOnline } from "@/stores/connection";

/** What follows the items of a list inside a scrolling screen: why there are none, or the way to more. */
export function ListEnd({ list, emptyText }) {
	const t = useT();
	const online = useOnline();
	if (list.error && (online || !list.loaded)) return <LoadFailure list={list} />;
	if (list.hasMore) return <Button variant="quiet" title={t("orders.showMore")} onPress={list.loadMore} />;
	if (list.items.length > 0) return null;
	if (!list.loaded) return <Skeleton count={1} />;
	return emptyText ? <Text tone="muted">{emptyText}</Text> : null;
}
