import { createContext, type Dispatch, type SetStateAction } from "react";

export interface SaveError {
  /** Identifies the `useSave` call whose write failed. */
  owner: object;
  retry(): Promise<void>;
}

export const SaveErrorContext = createContext<Dispatch<SetStateAction<SaveError | null>>>(() => {
  throw new Error("useSave requires a SaveErrorProvider above it");
});
