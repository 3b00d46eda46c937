import { create } from "zustand";

/** Whether the server answers. Wi-Fi that does not reach it counts as offline. */
export const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection((state) => state.online);
