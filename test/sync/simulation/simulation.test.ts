import { getFieldName, RECORD_TYPES, SYNCED_TABLES } from "../../../src/db/syncedTables";
import { pickProfileSettings } from "../../../src/store/settingsThunks";
import { SMALL_PACK } from "../../testPack";
import { startTestServer } from "../../testServer";
import { loadServerRecords, installManualTimers } from "../helpers";
import { runSimulation } from "./runSimulation";

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 8);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

const faultCounts = {};
let server;
beforeAll(async () => {
  server = await startTestServer(SMALL_PACK);
});
afterAll(async () => {
  await server?.stopServer();
  if (process.env.SIMULATION_SEED_COUNT) console.info("Injected faults:", faultCounts);
});
installManualTimers();

/** Returns one sorted line for each row; `getValue` reads a column of a row. */
function formatRows(type, rows, getValue) {
  const { keyColumns, valueColumns } = SYNCED_TABLES[type];
  const formatValue = (value) => (typeof value === "boolean" ? Number(value) : value);
  return rows
    .map((row) =>
      [...keyColumns, ...valueColumns].map((column) => formatValue(getValue(row, column))).join(),
    )
    .sort();
}

async function loadLedgerIds(phones) {
  const eventIds = new Set();
  for (const phone of phones) {
    const rows = await phone.connection.getAllAsync("SELECT event_id AS id FROM ledger", []);
    rows.forEach(({ id }) => eventIds.add(id));
  }
  return [...eventIds].sort();
}

test.each(SEEDS)(
  "seed %i: three devices and the server agree, and no XP event is lost or doubled",
  async (seed) => {
    const { phones, email } = await runSimulation(server, seed, faultCounts);
    const cloud = await loadServerRecords(server, email);
    const loadDays = async (phone) =>
      (await phone.loadRows("day_totals")).filter(({ xp }) => xp > 0);

    expect(cloud.xpEvents.map(({ id }) => id).sort()).toEqual(await loadLedgerIds(phones));
    for (const phone of phones) {
      const { account, progress, settings, sync } = phone.getState();
      expect(account).toMatchObject({ userId: cloud.profile.id, isSessionExpired: false });
      expect(sync).toMatchObject({ status: "idle", pendingCount: 0, rejectedCount: 0 });
      expect(progress.xp.totalXp).toBe(cloud.profile.totalXp);
      expect(pickProfileSettings(settings)).toEqual(pickProfileSettings(cloud.profile));
      expect(await loadDays(phone)).toEqual(await loadDays(phones[0]));
      expect(await phone.listTablesWithRows("guest")).toEqual([]);
      for (const type of RECORD_TYPES) {
        const localRows = await phone.loadRows(SYNCED_TABLES[type].name);
        expect(formatRows(type, localRows, (row, column) => row[column])).toEqual(
          formatRows(type, cloud[type], (record, column) => record[getFieldName(column)]),
        );
      }
    }
  },
);
