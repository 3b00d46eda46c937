import { pendingBadge } from "@/components/queue/PendingBadge";
import { useUploads } from "@/hooks/usePending";
import { useT } from "@/hooks/useT";
import { errorText } from "@/locales";
import { toast } from "@/stores/overlays";
import { attachPhoto, dismiss } from "@/stores/queueActions";
import { PhotoStrip } from "./PhotoStrip";

/** A saved order's photos, with those that are still in the queue. */
export function OrderPhotos({ order }) {
	const t = useT();
	const uploads = useUploads(order.id);
	const notSent = { label: t("orders.photos.notSent"), tone: "danger" };
	const photos = [
		...order.photo_ids.map((photo) => ({ photo })),
		...uploads.map(({ photo, error }) => ({ photo, badge: error ? notSent : pendingBadge(t) })),
	];

	const tell = (error) => toast(errorText(t, error), "danger");
	const add = (photo) => attachPhoto(photo, "order", order).catch(tell);
	const remove = (photo) => dismiss(uploads.find(({ id }) => id === photo.id)).catch(tell);

	return <PhotoStrip photos={photos} onAdd={add} onRemove={remove} />;
}
