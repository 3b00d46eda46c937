import { useState } from "react";
import { useWatch } from "react-hook-form";
import { SearchPicker } from "@/components/ui";
import { useDebounced } from "@/hooks/useDebounced";
import { useRecordList } from "@/hooks/useRecords";
import { useT } from "@/hooks/useT";
import { errorText } from "@/locales";
import { assetNames } from "@/stores/assetNames";

/** A form's choice of asset, searched on the server. `initialName` names the asset that the form opens with. */
export function AssetPicker({ propertyId, initialName, ...props }) {
	const t = useT();
	const [search, setSearch] = useState("");
	const list = useRecordList(assetNames, { property_id: propertyId, q: useDebounced(search.trim()) });
	const chosenId = useWatch({ control: props.control, name: props.name });
	const chosenName = assetNames.useStore((state) => state.records[chosenId]?.name);
	const waiting = list.error ? errorText(t, list.error) : t("common.loading");

	return (
		<SearchPicker
			{...props}
			options={list.items.map(({ id, name, location }) => ({ value: id, label: name, subtitle: location }))}
			chosenLabel={chosenName ?? initialName}
			onSearch={setSearch}
			emptyText={list.loaded ? undefined : waiting}
		/>
	);
}
