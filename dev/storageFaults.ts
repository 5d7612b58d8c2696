import type { Database } from "../src/db/database";
import { readSwitches } from "./switches";

/** Reads the `storage` switch at each transaction, so that it can change while the app runs. */
export function addStorageFaults(database: Database): Database {
  return {
    transact(work) {
      const { storage } = readSwitches();
      if (storage === "failing") return Promise.reject(new Error('The storage mode is "failing"'));
      if (storage === "hanging") return new Promise(() => undefined);
      return database.transact(work);
    },
  };
}
