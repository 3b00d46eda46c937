import { router } from "expo-router";
import { Button } from "@/components/ui";
import { useT } from "@/hooks/useT";

/** Opens the form. `link` is the room or asset that the order starts with. */
export function NewOrderButton({ link, ...props }) {
	const t = useT();
	const open = () => router.push({ pathname: "/orders/new", params: link });
	return <Button icon="add" title={t("orders.create")} onPress={open} {...props} />;
}
