import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useAppDispatch } from "../store/hooks";
import type { AppThunk } from "../store/store";

export interface DatabaseQuery<Data> {
  /** Undefined until the first read ends. */
  data: Data | undefined;
  hasFailed: boolean;
  reload(): void;
}

/** Runs a read whenever the screen gains focus. `createThunk` must keep its identity. */
export function useDatabaseQuery<Data>(
  createThunk: () => AppThunk<Promise<Data>>,
): DatabaseQuery<Data> {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });

  const reload = useCallback(() => {
    dispatch(createThunk()).then(
      (data) => setResult({ data, hasFailed: false }),
      () => setResult({ hasFailed: true }),
    );
  }, [createThunk, dispatch]);
  useFocusEffect(reload);

  return { data: result.data, hasFailed: result.hasFailed, reload };
}
