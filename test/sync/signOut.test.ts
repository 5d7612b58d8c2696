import { ApiError } from "../../src/api/errors";
import { USER_TABLES } from "../../src/db/accounts";
import { deleteAccount, signOut } from "../../src/store/accountThunks";
import { refreshLeaderboard } from "../../src/store/leaderboardThunks";
import { signIn, TEST_EMAIL } from "../accountActions";
import { createFakeApi } from "../fakeApi";
import { completeLesson } from "../storeActions";
import { SMALL_PACK } from "../testPack";
import {
  launchPhone,
  launchSignedInPhone,
  loadServerRecords,
  installManualTimers,
  waitUntil,
} from "./helpers";

installManualTimers();

let api;
beforeEach(() => {
  api = createFakeApi(SMALL_PACK);
});

describe("sign-out", () => {
  test("it first pushes the queue, then leaves an empty guest without tokens", async () => {
    const phone = await launchSignedInPhone(api);
    await completeLesson(phone.store);
    await phone.store.dispatch(signOut());
    expect((await loadServerRecords(api)).profile.totalXp).toBe(25);
    expect([phone.getTotalXp(), await phone.tokenStorage.loadTokens()]).toEqual([0, null]);
  });

  test("what is still queued stays hidden, and uploads at the next sign-in", async () => {
    const phone = await launchSignedInPhone(api);
    await completeLesson(phone.store);
    phone.faults.isOffline = true;
    await phone.store.dispatch(signOut());
    expect(phone.getState().progress).toMatchObject({
      achievements: [],
      uncelebratedIds: [],
      xp: { totalXp: 0 },
    });

    phone.faults.isOffline = false;
    await signIn(phone.store, api);
    expect([phone.getTotalXp(), (await loadServerRecords(api)).profile.totalXp]).toEqual([25, 25]);
  });

  test("it cancels a pull that hangs, whose data never reaches the guest", async () => {
    const [phone, secondPhone] = [await launchSignedInPhone(api), await launchSignedInPhone(api)];
    await completeLesson(secondPhone.store);
    await secondPhone.syncNow();
    let releaseResponse;
    phone.faults.pathPattern = /pull/;
    phone.faults.beforeResponse = () => new Promise((resolve) => (releaseResponse = resolve));
    const run = phone.syncNow();
    await waitUntil(() => releaseResponse);

    await phone.store.dispatch(signOut());
    releaseResponse();
    await run;
    expect([phone.getTotalXp(), phone.getState().sync.status]).toEqual([0, "idle"]);
  });
});

describe("account deletion", () => {
  test("USER_TABLES lists every table that has a user_id column", async () => {
    const rows = await (
      await launchPhone(api)
    ).connection.getAllAsync(
      `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
       WHERE tables.type = 'table' AND columns.name = 'user_id'`,
      [],
    );
    expect(rows.map(({ name }) => name).sort()).toEqual([...USER_TABLES].sort());
  });

  test("it removes the user's rows, address, tokens and cached leaderboard", async () => {
    const phone = await launchSignedInPhone(api);
    const { userId } = phone.getState().account;
    await completeLesson(phone.store);
    await phone.store.dispatch(refreshLeaderboard("all"));
    await phone.store.dispatch(deleteAccount());

    const accountRows = await phone.connection.getAllAsync("SELECT * FROM active_account", []);
    expect(JSON.stringify(accountRows)).not.toContain(TEST_EMAIL);
    expect([await phone.listTablesWithRows(userId), api.users]).toEqual([[], []]);
    expect(await phone.tokenStorage.loadTokens()).toBeNull();
    expect(await phone.keyValueStorage.getItem(`leaderboard.${userId}.all`)).toBeNull();
  });

  test("another device's push cannot bring the account back, and that device becomes a guest", async () => {
    const [phone, secondPhone] = [await launchSignedInPhone(api), await launchSignedInPhone(api)];
    const { userId } = phone.getState().account;
    await completeLesson(secondPhone.store);
    await phone.store.dispatch(deleteAccount());
    await secondPhone.syncNow();
    expect([api.users, await secondPhone.listTablesWithRows(userId)]).toEqual([[], []]);
    expect(secondPhone.getState()).toMatchObject({
      account: { userId: "guest" },
      progress: { xp: { totalXp: 0 } },
      toast: { name: "accountDeleted" },
    });
  });

  test.each([{ isOffline: true }, { isCaptivePortal: true }])(
    "with %j nothing is erased",
    async (faults) => {
      const phone = await launchSignedInPhone(api);
      await completeLesson(phone.store);
      Object.assign(phone.faults, faults);
      await expect(phone.store.dispatch(deleteAccount())).rejects.toBeInstanceOf(ApiError);
      expect([phone.getState().account.email, phone.getTotalXp()]).toEqual([TEST_EMAIL, 25]);
    },
  );

  test("a retry after a lost response succeeds", async () => {
    const phone = await launchSignedInPhone(api);
    phone.faults.isResponseLost = true;
    await expect(phone.store.dispatch(deleteAccount())).rejects.toMatchObject({ code: "offline" });
    await phone.syncNow();
    phone.faults.isResponseLost = false;
    await phone.store.dispatch(deleteAccount());
    expect(phone.getState().account.userId).toBe("guest");
  });
});
