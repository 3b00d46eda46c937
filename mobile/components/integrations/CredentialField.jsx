import { useController } from "react-hook-form";
import { Checkbox, Field, Picker } from "@/components/ui";
import { useT } from "@/hooks/useT";

/** One of a provider's fields, as rules/integrations.js declares it. */
export function CredentialField({ control, provider, name, field }) {
	const t = useT();
	// A provider's own word for a field comes before the common one.
	const label = t(`integrations.${provider}.${name}`, { defaults: [{ scope: `integrations.fields.${name}` }] });
	const hint = t(`integrations.${provider}.hints.${name}`, { defaultValue: "" });
	const props = { control, name: `credentials.${name}`, label, hint };

	if (field.kind === "flag") return <Flag {...props} />;
	if (field.kind === "choice") {
		return (
			<Picker
				{...props}
				options={field.options.map((value) => ({ value, label: t(`integrations.options.${value}`) }))}
			/>
		);
	}
	return (
		<Field {...props} secret={field.kind === "secret"} autoCapitalize="none" autoCorrect={false} autoComplete="off" />
	);
}

function Flag({ control, name, label }) {
	const { field } = useController({ control, name });
	return <Checkbox label={label} value={field.value} onChange={field.onChange} />;
}
