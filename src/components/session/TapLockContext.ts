import { createContext } from "react";

/**
 * True for a moment after a result is logged. The logged row leaves its section and the next row
 * moves up, so the second tap of a double tap would otherwise log that row too.
 */
export const TapLockContext = createContext(false);
