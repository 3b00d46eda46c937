import { create } from "zustand";

export const useOverlays = create(() => ({ toast: null, question: null }));

/** Shows a passing message. `tone` is "success", "danger" or "info". */
export const toast = (message, tone = "success") => useOverlays.setState({ toast: { message, tone } });

/** Asks `{ title, message, action, cancel, danger }` in a dialog, and resolves to whether the user chose the action. */
export function confirm(question) {
	useOverlays.getState().question?.answer(false);
	return new Promise((resolve) => {
		function answer(agreed) {
			useOverlays.setState({ question: null });
			resolve(agreed);
		}
		useOverlays.setState({ question: { ...question, answer } });
	});
}
