import { create } from "zustand";

/**
 * The signed-in user's queue as screens see it. `changes` are oldest first. `saved` has the `{ kind, id }` of each
 * record made since the app started, by the id of its change. stores/queueActions.js changes these.
 */
export const useQueue = create(() => ({ changes: [], saved: {} }));

export const useChanges = () => useQueue((state) => state.changes);
