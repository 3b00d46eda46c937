import { useState } from "react";
import { Button, EmptyState, Note } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { openSettings } from "@/services/device";

/** Explains a camera that was refused or will not start, and offers the other ways to get a photo. */
export function NoCamera({ denied, busy, onPick }) {
	const t = useT();
	// A page cannot open its browser's settings, so there the button shows the way instead.
	const [showWay, setShowWay] = useState(false);
	const cause = denied ? "denied" : "unavailable";
	return (
		<EmptyState icon="videocam-off-outline" title={t(`scan.${cause}`)} message={t(`scan.${cause}Hint`)}>
			{denied ? (
				<Button
					icon="settings-outline"
					title={t("scan.openSettings")}
					onPress={async () => setShowWay(!(await openSettings()))}
				/>
			) : (
				<Button
					icon="camera-outline"
					title={t("scan.shoot")}
					disabled={busy}
					onPress={() => onPick({ camera: true })}
				/>
			)}
			{showWay && <Note message={t("scan.browserSettings")} />}
			<Button
				variant="secondary"
				icon="images-outline"
				title={t("scan.library")}
				busy={busy}
				onPress={() => onPick()}
			/>
		</EmptyState>
	);
}
