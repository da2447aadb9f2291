import { buildAppData, buildCheck, buildLedger, buildSession } from "@test/builders";
import { openStore } from "@test/openStore";
import { cloneDevice, createLimitedStore, getStoredBytes } from "@test/standIns/faultyStorage";
import {
  buildSessions,
  buildStoredContract,
  type Device,
  openDevice,
  openWithSessions,
  saveSession,
  updatePass,
} from "@test/storageScenarios";
import { readStoredData, waitForMaintenance } from "@test/storedData";
import * as fc from "fast-check";

import { deletePass } from "@/store/passActions";
import type { Session } from "@/types/session";

import { ROOT_KEY } from "./keys";

const data = buildAppData([
  buildLedger({
    pass: { id: "p1", name: "Private name" },
    sessions: [buildSession({ note: "Private note" })],
    balanceChecks: [buildCheck()],
    contractFiles: [buildStoredContract("f1", { ocrText: "Private text" })],
  }),
  buildLedger({ pass: { id: "p2" }, sessions: [buildSession()] }),
]);

function getLedger({ store }: Device, passId = "p1") {
  return store.getState().data.ledgers.get(passId)!;
}

function joinStoredValues({ services }: Device) {
  return [
    ...services.primaryStore.values.values(),
    ...services.snapshotStore.values.values(),
  ].join();
}

describe("saving", () => {
  test("writes only the changed pass's documents, the index and the root", async () => {
    const device = await openDevice(data);
    const multiSet = jest.spyOn(device.services.primaryStore, "multiSet");

    await saveSession(device);

    expect(
      multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key.replace(/\.\d.*/, ""))),
    ).toEqual(["punchbook.sessions.p1", "punchbook.pass.p1", "punchbook.index._", ROOT_KEY]);
  });

  test.each<[string, (sessions: readonly Session[]) => Session[]]>([
    ["an edit", (sessions) => sessions.with(500, { ...sessions[500], note: "Edited" })],
    ["an addition", (sessions) => [...sessions, buildSession({ passId: "p1" })]],
    ["a deletion", (sessions) => sessions.slice(1)],
  ])("%s among 1,000 sessions rewrites at most 100", async (_name, changeSessions) => {
    const device = await openWithSessions(buildSessions(1000));
    const multiSet = jest.spyOn(device.services.primaryStore, "multiSet");

    await updatePass(device, (ledger) => ({
      ...ledger,
      sessions: changeSessions(ledger.sessions),
    }));

    expect(JSON.stringify(multiSet.mock.calls).match(/startTime/g)!.length).toBeLessThanOrEqual(
      100,
    );
  });

  test("any series of insertions and deletions reads back in order", () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.nat(300), fc.nat(80), fc.nat(120)), { maxLength: 6 }),
        async (splices) => {
          const device = await openWithSessions(buildSessions(250));
          for (const [startIndex, deleteCount, insertCount] of splices) {
            const inserted = buildSessions(insertCount, { passId: "p1" });
            await updatePass(device, (ledger) => ({
              ...ledger,
              sessions: ledger.sessions.toSpliced(startIndex, deleteCount, ...inserted),
            }));
          }

          expect(await readStoredData(device.services)).toEqual(device.store.getState().data);
        },
      ),
      { numRuns: 15 },
    ));

  test("an update that returns the same data writes and publishes nothing", async () => {
    const { store, services } = await openDevice(data);
    const stateBefore = store.getState();
    services.primaryStore.failWrites = true;

    await store.commit((current) => current);

    expect(store.getState()).toBe(stateBefore);
  });

  test("an invalid record is refused instead of being stored unreadably", async () => {
    const device = await openDevice(data);

    await expect(
      saveSession(device, buildSession({ passId: "p1", date: "2027-02-30" })),
    ).rejects.toThrow("2027-02-30");

    expect(await readStoredData(device.services)).toEqual(data);
  });

  test("a file written by a failed commit is removed", async () => {
    const { store, services } = await openDevice(data);

    const commit = store.commit(async () => {
      await services.fileStore.writeFile("orphan.pdf", new Uint8Array(1), "application/pdf");
      throw new Error("Update failed");
    });
    await expect(commit).rejects.toThrow("Update failed");
    await waitForMaintenance(services);

    expect(await services.fileStore.listFileNames()).toEqual(["f1.pdf"]);
  });
});

describe("deleting", () => {
  test("a pass leaves none of its records or files in any store", async () => {
    const device = await openDevice(data);
    await saveSession(device);

    await deletePass(device.store, "p1");
    await waitForMaintenance(device.services);

    expect(joinStoredValues(device)).not.toContain("Private");
    expect(device.services.fileStore.files.size).toBe(0);
  });

  test("a pass succeeds in a full store, in the space of the previous revision", async () => {
    const original = await openDevice(data);
    await saveSession(original);
    const { values } = original.services.primaryStore;
    const primaryStore = createLimitedStore(getStoredBytes(values), values);
    const { store, services } = await openStore({
      services: { ...original.services, primaryStore },
    });

    await deletePass(store, "p1");

    expect([...(await readStoredData(services)).ledgers.keys()]).toEqual(["p2"]);
  });

  test("all data leaves only an empty root", async () => {
    const { store, services } = await openDevice(data);

    await store.eraseAll();

    expect([...services.primaryStore.values.keys()]).toEqual([ROOT_KEY]);
    expect(services.snapshotStore.values.size + services.fileStore.files.size).toBe(0);
  });
});

describe("two instances", () => {
  test("a reload keeps the references of everything that the other did not change", async () => {
    const first = await openDevice(data);
    const second = await openStore({ services: first.services });
    const before = second.store.getState().data;

    await saveSession(first);
    await second.store.load();

    expect(getLedger(second).sessions).toHaveLength(2);
    expect(getLedger(second).balanceChecks).toBe(before.ledgers.get("p1")!.balanceChecks);
    expect(getLedger(second, "p2")).toBe(before.ledgers.get("p2"));
    expect(second.store.getState().data.settings).toBe(before.settings);
  });

  test("a commit waits for an announced revision that is not readable yet", async () => {
    const first = await openDevice(data);
    const second = await openStore({ services: cloneDevice(first.services) });
    await saveSession(first);
    const { storageCoordinator, primaryStore } = second.services;
    storageCoordinator.getAnnouncedRevision = async () => 2;
    storageCoordinator.subscribeToKey = (_key, listener) => {
      primaryStore.multiSet([...first.services.primaryStore.values]).then(listener);
      return () => {};
    };

    await saveSession(second);

    expect(getLedger(second).sessions).toHaveLength(3);
  });
});
