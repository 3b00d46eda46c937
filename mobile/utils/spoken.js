/**
 * A control's accessible name, from the parts that it has. Give every text that the control shows, in the order shown,
 * so that a screen reader misses nothing and voice control finds it. What only an icon says goes last.
 */
export const spoken = (...parts) => parts.filter(Boolean).join(", ");
