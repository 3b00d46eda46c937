import { Platform } from "react-native";
import { Button, Note } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { openSettings } from "@/services/device";
import { askToNotify, useNotificationPermission } from "@/stores/notificationPermission";

/** Says why this device shows no notifications, if it does not, and offers the way to allow them. */
export function PermissionNote() {
	const t = useT();
	const { permission } = useNotificationPermission();
	if (!permission || permission === "granted") return null;
	return <Note message={t(`notifications.permission.${permission}`)}>{permissionButton(t, permission)}</Note>;
}

/** A page cannot open its browser's settings. */
function permissionButton(t, permission) {
	if (permission === "undetermined") {
		return <Button variant="secondary" title={t("notifications.allow")} onPress={askToNotify} />;
	}
	if (permission === "denied" && Platform.OS !== "web") {
		return <Button variant="secondary" title={t("scan.openSettings")} onPress={openSettings} />;
	}
	return null;
}
