import type { Settings } from "../domain/settings";
import { useAppDispatch } from "../store/hooks";
import { saveSettings } from "../store/settingsThunks";
import { useSave } from "./useSave";

/** `onSaved` runs after a successful write, which may be a retry. */
export function useSaveSettings(): (changes: Partial<Settings>, onSaved?: () => void) => void {
  const dispatch = useAppDispatch();
  const save = useSave();
  return (changes, onSaved) => void save(() => dispatch(saveSettings(changes)).then(onSaved));
}
