import { createContext } from "react";

/** Whether the filters share one line, and so must each keep to their own width. */
export const FoldedContext = createContext(false);
