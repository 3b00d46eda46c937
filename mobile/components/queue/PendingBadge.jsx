import { Badge } from "@/components/ui";
import { useT } from "@/hooks/useT";

export const pendingBadge = (t) => ({ label: t("offline.pending"), tone: "warning" });

/** Marks what is stored on this device and not yet on the server. */
export function PendingBadge() {
	return <Badge {...pendingBadge(useT())} />;
}
