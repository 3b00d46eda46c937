import { router } from "expo-router";
import { useEffect } from "react";
import { toast } from "@/stores/overlays";
import { editDraft, saveDraft, useScanDrafts } from "@/stores/scanDrafts";
import { assetFormSchema } from "@/utils/assetForm";
import { savedToast } from "@/utils/changeText";
import { changedFields } from "@/utils/reading";
import { useForm } from "./useForm";
import { useT } from "./useT";

/**
 * The asset form, kept in step with a scan's draft: typing is saved to the draft, and a reading that arrives shows in
 * the form. `submit("next")` returns to the camera after saving, in place of the list.
 */
export function useDraftForm(propertyId, draft) {
	const t = useT();
	const form = useForm({
		schema: assetFormSchema,
		defaults: draft.values,
		async onSubmit(fields, { intent }) {
			const asset = await saveDraft(propertyId, fields);
			if (intent !== "next") router.navigate("/equipment");
			toast(...savedToast(t, asset, "assets.saved"));
		},
	});
	const { watch, getValues, setValue, clearErrors } = form;

	useEffect(() => {
		const typing = watch((values, { name }) => name && editDraft(propertyId, { [name]: values[name] }));
		const stopFollowing = useScanDrafts.subscribe(({ drafts }) => {
			const values = drafts[propertyId]?.values ?? {};
			for (const name of changedFields(getValues(), values)) {
				setValue(name, values[name]);
				clearErrors(name);
			}
		});
		return () => {
			typing.unsubscribe();
			stopFollowing();
		};
	}, [propertyId, watch, getValues, setValue, clearErrors]);

	return form;
}
