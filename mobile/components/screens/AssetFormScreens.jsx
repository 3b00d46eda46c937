import { useState } from "react";
import { AssetFields } from "@/components/assets/AssetFields";
import { WithAsset } from "@/components/assets/WithAsset";
import { Screen, Submit } from "@/components/ui";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useT } from "@/hooks/useT";
import { updateAsset } from "@/stores/assets";
import { toast } from "@/stores/overlays";
import { createRecord } from "@/stores/queueActions";
import { assetFormSchema, toFormValues } from "@/utils/assetForm";
import { savedToast } from "@/utils/changeText";
import { goBack } from "@/utils/navigation";
import { changedFields } from "@/utils/reading";

export function NewAssetScreen({ property }) {
	const t = useT();
	const save = (fields) => createRecord("asset", { ...fields, property_id: property.id });
	return <AssetForm title={t("assets.new")} asset={{ property_id: property.id }} back="/equipment" save={save} />;
}

export function EditAssetScreen() {
	return <WithAsset>{(asset) => <EditAsset asset={asset} />}</WithAsset>;
}

function EditAsset({ asset }) {
	const t = useT();
	const [opened] = useState(() => assetFormSchema.parse(toFormValues(asset)));

	/** Sends only what the user changed, which leaves a colleague's edits to other fields alone. */
	function save(fields, { retry }) {
		// An earlier try may have been saved, so a field that is back at its first value may be a change too.
		const changed = retry ? Object.keys(fields) : changedFields(opened, fields);
		return changed.length && updateAsset(asset.id, Object.fromEntries(changed.map((name) => [name, fields[name]])));
	}

	return <AssetForm title={t("assets.edit")} asset={asset} back={`/equipment/${asset.id}`} save={save} />;
}

function AssetForm({ title, asset, back, save }) {
	const t = useT();
	const [defaults] = useState(() => toFormValues(asset));
	const form = useForm({
		schema: assetFormSchema,
		defaults,
		async onSubmit(fields, attempt) {
			toast(...savedToast(t, await save(fields, attempt), "assets.saved"));
			leave(() => goBack(back));
		},
	});
	const leave = useLeaveGuard(form.dirty);

	return (
		<Screen title={title} back={back} footer={<Submit form={form} />}>
			<AssetFields control={form.control} propertyId={asset.property_id} assetId={asset.id} />
		</Screen>
	);
}
