/** Pause and Stop appear where Start was. This soon after Start, a press is its second tap. */
export const DOUBLE_TAP_MS = 500;
