import { SearchPicker } from "@/components/ui";
import { useColleagues } from "@/hooks/useColleagues";
import { useT } from "@/hooks/useT";

const isTechnician = ({ role }) => Number(role === "technician");

/** A form's choice of who does a job, or of nobody. Technicians come first. */
export function AssigneePicker({ propertyId, ...props }) {
	const t = useT();
	const options = [...useColleagues(propertyId)]
		.sort((a, b) => isTechnician(b) - isTechnician(a))
		.map(({ id, name, role }) => ({ value: id, label: name, subtitle: t(`roles.${role}`) }));
	return <SearchPicker optional placeholder={t("orders.unassigned")} options={options} {...props} />;
}
