import { create } from "zustand";

/**
 * `session` is `{ server, token, userId, email }`, or null when signed out. `ready` turns true once the saved one is loaded,
 * and `expired` says that the server, not the user, ended the last one. services/session.js changes these.
 */
export const useSession = create(() => ({ ready: false, session: null, expired: false }));

export const currentSession = () => useSession.getState().session;

/** Names one user on one server, in characters that are safe in a file name. */
export const ownerOf = ({ server, userId }) => `${userId}@${server.replace(/\W/g, "_")}`;
