import { useCallback } from "react";
import { ErrorNote } from "@/components/ui";
import { useRefresh } from "@/hooks/useRefresh";
import { useT } from "@/hooks/useT";
import { isRefusedPhoto } from "@/services/photos";
import { attachPhotos, discardPhoto, sendPhotos, useUnsentPhotos } from "@/stores/orderPhotos";
import { PhotoStrip } from "./PhotoStrip";

/** A saved order's photos, with those that are still on their way or have failed. */
export function OrderPhotos({ order }) {
	const t = useT();
	const unsent = useUnsentPhotos((state) => state.unsent).filter(({ orderId }) => orderId === order.id);
	const { refresh: retry } = useRefresh(useCallback(() => sendPhotos(order.id), [order.id]));
	const failure = unsent.find(({ error }) => error)?.error;

	const sending = { label: t("orders.photos.sending"), tone: "info" };
	const notSent = { label: t("orders.photos.notSent"), tone: "danger" };
	const photos = [
		...order.photo_ids.map((photo) => ({ photo })),
		...unsent.map(({ photo, error }) => ({ photo, badge: error ? notSent : sending })),
	];

	return (
		<>
			<PhotoStrip photos={photos} onAdd={(photo) => attachPhotos(order.id, [photo])} onRemove={discardPhoto} />
			{failure && (
				<ErrorNote error={failure} title={t("orders.photos.failed")} onRetry={!isRefusedPhoto(failure) && retry} />
			)}
		</>
	);
}
