import { useRef, useState } from "react";

/**
 * For settings that are saved as they are tapped. `shown` is the record with the changes still on their way, which
 * `save` gets one at a time and in order. One that fails is taken back, and leaves its `error`.
 */
export function useInstantChange(record, save) {
	const [unsaved, setUnsaved] = useState([]);
	const [error, setError] = useState(null);
	const queue = useRef(Promise.resolve());

	function change(changes) {
		setError(null);
		setUnsaved((others) => [...others, changes]);
		queue.current = queue.current
			.then(() => save(changes))
			.catch(setError)
			.then(() => setUnsaved((all) => all.slice(1)));
	}

	return { shown: Object.assign({}, record, ...unsaved), change, error };
}
