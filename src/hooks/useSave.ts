import { useCallback, useContext, useEffect, useRef } from "react";
import { SaveErrorContext } from "../context/SaveErrorContext";

/** Resolves when `write` has settled. Never rejects. */
export type Save = (write: () => Promise<unknown>) => Promise<void>;

/**
 * Returns a function that runs a write. A call made while another is pending is dropped, so a
 * double tap counts once. A failure shows the save error, whose button runs `write` again.
 */
export function useSave(): Save {
  const setSaveError = useContext(SaveErrorContext);
  const isPending = useRef(false);

  // A retry must not outlive the component whose state it captured.
  useEffect(
    () => () => setSaveError((error) => (error?.owner === isPending ? null : error)),
    [setSaveError],
  );

  return useCallback<Save>(
    async function save(write) {
      if (isPending.current) return;
      isPending.current = true;
      try {
        await write();
      } catch {
        setSaveError({ owner: isPending, retry: () => save(write) });
      } finally {
        isPending.current = false;
      }
    },
    [setSaveError],
  );
}
