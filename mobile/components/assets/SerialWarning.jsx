import { router } from "expo-router";
import { useWatch } from "react-hook-form";
import { Button, Note } from "@/components/ui";
import { useSerialTwin } from "@/hooks/useSerialTwin";
import { useT } from "@/hooks/useT";

export function SerialWarning({ control, propertyId, assetId }) {
	const t = useT();
	const twin = useSerialTwin(propertyId, useWatch({ control, name: "serial" }), assetId);
	if (!twin) return null;
	return (
		<Note tone="warning" title={t("assets.duplicate")} message={[twin.name, twin.location].filter(Boolean).join(" · ")}>
			<Button
				variant="secondary"
				title={t("assets.openDuplicate")}
				onPress={() => router.push(`/equipment/${twin.id}`)}
			/>
		</Note>
	);
}
