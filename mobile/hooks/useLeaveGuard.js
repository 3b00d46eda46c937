import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { warnBeforeClosing } from "@/services/device";
import { confirm } from "@/stores/overlays";
import { currentSession } from "@/stores/session";
import { useT } from "./useT";

/** Asks before the user leaves a screen with unsaved typing. After a save, navigate inside the returned `leave`. */
export function useLeaveGuard(dirty) {
	const t = useT();
	const navigation = useNavigation();
	const saved = useRef(false);

	useEffect(() => (dirty ? warnBeforeClosing() : undefined), [dirty]);

	usePreventRemove(dirty, async ({ data }) => {
		const question = {
			title: t("common.discardTitle"),
			message: t("common.discardMessage"),
			action: t("common.discard"),
			cancel: t("common.keepEditing"),
			danger: true,
		};
		if (saved.current || !currentSession() || (await confirm(question))) navigation.dispatch(data.action);
	});

	return function leave(navigate) {
		saved.current = true;
		navigate();
	};
}
