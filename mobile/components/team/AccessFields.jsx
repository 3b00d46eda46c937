import { useController, useWatch } from "react-hook-form";
import { ROLES } from "@rules/accounts";
import { Checkbox, FieldFrame, Picker } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { useAccount } from "@/stores/account";

/** A form's `role` and `property_ids`. An Admin has every property, so there is nothing to tick for one. */
export function AccessFields({ control, orgId }) {
	const t = useT();
	const role = useWatch({ control, name: "role" });
	const { field, fieldState } = useController({ control, name: "property_ids" });
	const properties = useAccount((state) => state.properties).filter(({ org_id }) => org_id === orgId);
	const roles = ROLES.map((value) => ({ value, label: t(`roles.${value}`) }));
	const tick = (id, ticked) =>
		field.onChange(ticked ? [...field.value, id] : field.value.filter((each) => each !== id));
	return (
		<>
			<Picker control={control} name="role" label={t("team.role")} hint={t(`team.roleHints.${role}`)} options={roles} />
			{role !== "admin" && (
				<FieldFrame
					label={t("properties.title")}
					hint={field.value.length === 0 ? t("team.noAccessHint") : undefined}
					error={fieldState.error}
				>
					{properties.map(({ id, name }) => (
						<Checkbox key={id} label={name} value={field.value.includes(id)} onChange={(ticked) => tick(id, ticked)} />
					))}
				</FieldFrame>
			)}
		</>
	);
}
