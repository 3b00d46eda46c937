import { Field } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { SerialWarning } from "./SerialWarning";
import { SpecRows } from "./SpecRows";

/** Codes are copied from a plate, so the keyboard must not improve them. */
const CODE = { autoCapitalize: "characters", autoCorrect: false, spellCheck: false };

/**
 * The fields of an asset. A scan passes its own `LabelField` for the three that it reads.
 * With a `propertyId`, a serial number that another asset there has gets a warning.
 */
export function AssetFields({ control, propertyId, assetId, LabelField = Field }) {
	const t = useT();
	const field = (name) => ({ control, name, label: t(`assets.${name}`), autoComplete: "off" });
	return (
		<>
			<Field {...field("name")} />
			<LabelField {...field("manufacturer")} autoCapitalize="words" autoCorrect={false} />
			<LabelField {...field("model")} {...CODE} />
			<LabelField {...field("serial")} {...CODE} />
			{propertyId && <SerialWarning control={control} propertyId={propertyId} assetId={assetId} />}
			<Field {...field("location")} placeholder={t("assets.locationExample")} />
			<SpecRows control={control} />
		</>
	);
}
