import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { Button, Note, Screen, Stack } from "@/components/ui";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import { useT } from "@/hooks/useT";
import { pickPhoto } from "@/services/photoPicker";
import { useOnline } from "@/stores/connection";
import { toast } from "@/stores/overlays";
import { NoCamera } from "./NoCamera";
import { Viewfinder } from "./Viewfinder";

/** Gets a photo of a label, from the camera or the library. With `onCancel`, it is a retake. */
export function Capture({ onPhoto, onCancel }) {
	const t = useT();
	const online = useOnline();
	const focused = useIsFocused();
	const { access, fail } = useCameraAccess();
	const [busy, setBusy] = useState(false);

	async function take(getPhoto) {
		try {
			const picked = await getPhoto();
			setBusy(true);
			if (picked) await onPhoto(picked);
		} catch {
			toast(t("scan.photoFailed"), "danger");
		} finally {
			setBusy(false);
		}
	}

	const live = access === "granted" || access === "asking";
	const cancel = onCancel && <Button variant="secondary" title={t("common.cancel")} onPress={onCancel} />;
	return (
		<Screen title={t(onCancel ? "scan.retake" : "scan.title")} actions={cancel} width="page" scroll={!live}>
			{!online && <Note tone="warning" message={t("scan.offline")} />}
			{live ? (
				// The camera, and its torch, are on only while this tab is in view.
				<Stack grow>
					{focused && (
						<Viewfinder
							allowed={access === "granted"}
							busy={busy}
							onShoot={take}
							onLibrary={() => take(pickPhoto)}
							onError={fail}
						/>
					)}
				</Stack>
			) : (
				<NoCamera denied={access === "denied"} busy={busy} onPick={(options) => take(() => pickPhoto(options))} />
			)}
		</Screen>
	);
}
