import { PRIORITIES } from "@rules/work-orders";
import { Picker } from "@/components/ui";
import { useT } from "@/hooks/useT";

/** A form's priority. With a `placeholder`, that is a first option, whose value is empty. */
export function PriorityPicker({ control, placeholder }) {
	const t = useT();
	const options = PRIORITIES.map((value) => ({ value, label: t(`orders.priorities.${value}`) }));
	if (placeholder) options.unshift({ value: "", label: placeholder });
	return <Picker control={control} name="priority" label={t("orders.fields.priority")} options={options} />;
}
