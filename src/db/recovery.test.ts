import { buildAppData, buildCheck, buildLedger, buildSession } from "@test/builders";
import { openStore } from "@test/openStore";
import { cloneDevice } from "@test/standIns/faultyStorage";
import {
  buildStoredContract,
  createBackupBytes,
  type Device,
  openDevice,
  restoreBytes,
} from "@test/storageScenarios";
import { waitForMaintenance } from "@test/storedData";
import * as fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";

import { putSessions } from "@/ledger/sessions/sessionUpdates";
import { exportRawData } from "@/store/backupActions";
import { updateLedgers } from "@/store/ledgerActions";
import { updateSettings } from "@/store/settingsActions";

import { encodeValue } from "./envelope";
import { ROOT_KEY } from "./keys";

type TestServices = Device["services"];

const data = buildAppData(
  [
    buildLedger({
      pass: { id: "p1" },
      sessions: [buildSession()],
      balanceChecks: [buildCheck()],
      contractFiles: [buildStoredContract("f1")],
    }),
    buildLedger({ pass: { id: "p2" }, sessions: [buildSession()] }),
  ],
  { morningEnabled: true },
);
const REPAIRED_STATE = { data, damage: undefined, isRepairNoticeVisible: true };

function damageLastValue({ primaryStore: { values } }: TestServices, keyPart: string) {
  const key = [...values.keys()].findLast((candidate) => candidate.includes(keyPart))!;
  values.set(key, "damaged");
}

async function restartAfter(applyDamage: (services: TestServices) => void, device?: Device) {
  const services = cloneDevice((device ?? (await openDevice(data))).services);
  applyDamage(services);
  return openStore({ services });
}

function getRecoveryState({ store }: Device) {
  const { data: loadedData, damage, isRepairNoticeVisible } = store.getState();
  return { data: loadedData, damage, isRepairNoticeVisible };
}

beforeEach(() => jest.spyOn(console, "warn").mockImplementation());

describe("with a snapshot", () => {
  test("any one changed character is repaired for good", () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), fc.nat(), async (keySeed, indexSeed) => {
        const repaired = await restartAfter(({ primaryStore: { values } }) => {
          const [key, value] = [...values][keySeed % values.size];
          const index = indexSeed % value.length;
          const changed = String.fromCharCode(value.charCodeAt(index) ^ 1);
          values.set(key, value.slice(0, index) + changed + value.slice(index + 1));
        });
        const restarted = await restartAfter(
          ({ snapshotStore }) => snapshotStore.values.clear(),
          repaired,
        );

        expect(getRecoveryState(repaired)).toEqual(REPAIRED_STATE);
        expect(getRecoveryState(restarted)).toEqual({ data, isRepairNoticeVisible: false });
      }),
    ));

  test("an emptied primary store is rebuilt", async () => {
    const device = await restartAfter(({ primaryStore }) => primaryStore.values.clear());

    expect(getRecoveryState(device)).toEqual(REPAIRED_STATE);
    expect(await device.services.fileStore.listFileNames()).toEqual(["f1.pdf"]);
  });

  test("a value that fails to read is repaired", async () => {
    const device = await restartAfter(({ primaryStore }) => {
      const { multiGet } = primaryStore;
      primaryStore.multiGet = (keys) =>
        keys.some((key) => key.includes("sessions.p1"))
          ? Promise.reject(new Error("Unreadable"))
          : multiGet(keys);
    });

    expect(getRecoveryState(device)).toEqual(REPAIRED_STATE);
  });

  test("a repair that cannot be written still opens the data and keeps the snapshot", async () => {
    const device = await restartAfter(({ primaryStore }) => {
      primaryStore.values.clear();
      primaryStore.failWrites = true;
    });

    expect(getRecoveryState(device)).toEqual(REPAIRED_STATE);
    expect(getRecoveryState(await restartAfter(() => {}, device))).toEqual(REPAIRED_STATE);
  });
});

describe("without a snapshot", () => {
  function restartWithDamaged(keyPart: string, device?: Device) {
    return restartAfter((services) => {
      services.snapshotStore.values.clear();
      damageLastValue(services, keyPart);
    }, device);
  }

  test.each(["root", "index"])("a damaged %s is rebuilt from the documents", async (keyPart) => {
    expect(getRecoveryState(await restartWithDamaged(keyPart))).toEqual(REPAIRED_STATE);
  });

  test("the readable passes open, and the other is reported", async () => {
    const state = getRecoveryState(await restartWithDamaged("sessions.p1"));

    expect([...state.data.ledgers.keys()]).toEqual(["p2"]);
    expect(state.damage?.unreadablePassIds).toEqual(["p1"]);
  });

  test("a damaged latest save falls back to the previous revision and is reported", async () => {
    const device = await openDevice(data);
    const session = buildSession({ passId: "p1" });
    await updateLedgers(device.store, [
      { passId: "p1", update: (ledger) => putSessions(ledger, [session]) },
    ]);

    const state = getRecoveryState(await restartWithDamaged("sessions.p1", device));

    expect(state.data).toEqual(data);
    expect(state.damage?.outdatedPassIds).toEqual(["p1"]);
  });

  test("damaged values and their files survive later saves and restarts", async () => {
    const device = await restartWithDamaged("sessions.p1");
    await updateSettings(device.store, { morningTime: "06:00" });
    await updateSettings(device.store, { morningTime: "06:30" });
    const { services } = await restartAfter(() => {}, device);

    await exportRawData(services);

    const entries = unzipSync(services.fileExporter.exportedFiles[0].bytes);
    expect(strFromU8(entries["primary.json"])).toMatch(/sessions\.p1.*": "damaged"/);
    expect(strFromU8(entries["files/f1.pdf"])).toBe("f1");
  });

  test("discarding the damage removes its values and files", async () => {
    const { store, services } = await restartWithDamaged("sessions.p1");

    await store.discardDamage();
    await waitForMaintenance(services);

    expect(store.getState().damage).toBeUndefined();
    expect([...services.primaryStore.values.keys()].join()).not.toContain(".p1.");
    expect(services.fileStore.files.size).toBe(0);
  });

  test("a restore brings back the unreadable pass", async () => {
    const backupBytes = await createBackupBytes(await openDevice(data));

    const restored = await restoreBytes(await restartWithDamaged("sessions.p1"), backupBytes);

    expect(restored.ledgers.get("p1")?.sessions).toEqual(data.ledgers.get("p1")?.sessions);
  });

  test("contract files beside an empty store are reported and kept", async () => {
    const { store, services } = await restartAfter(({ primaryStore, snapshotStore }) => {
      primaryStore.values.clear();
      snapshotStore.values.clear();
    });

    expect(store.getState().damage?.retainedFileNames).toEqual(["f1.pdf"]);
    expect(services.fileStore.files.size).toBe(1);
  });
});

test("a store that cannot be read fails the load instead of starting empty", async () => {
  const { store } = await restartAfter(({ primaryStore }) => {
    primaryStore.multiGet = () => Promise.reject(new Error("Database is locked"));
    primaryStore.getAllKeys = () => Promise.reject(new Error("Database is locked"));
  });

  expect(store.getState().loadStatus).toBe("unavailable");
});

test("data of a newer format is neither opened nor overwritten", async () => {
  const newerRoot = encodeValue({ formatVersion: 2 });
  const { store, services } = await restartAfter(({ primaryStore }) =>
    primaryStore.values.set(ROOT_KEY, newerRoot),
  );

  await expect(store.commit(() => data)).rejects.toThrow("formatVersion 2");

  expect(store.getState().loadStatus).toBe("newerFormat");
  expect(services.primaryStore.values.get(ROOT_KEY)).toBe(newerRoot);
});
