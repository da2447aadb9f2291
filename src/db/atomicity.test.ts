import { sessionArbitrary } from "@test/arbitraries";
import { buildMinimalBackup, zipBackup } from "@test/backups";
import { buildAppData, buildLedger, buildSession, NOW } from "@test/builders";
import { createTestServices } from "@test/createTestServices";
import { openStore } from "@test/openStore";
import { cloneDevice, FAULT_MODES, injectFault } from "@test/standIns/faultyStorage";
import { buildStoredContract, type Device, openDevice, restoreBytes } from "@test/storageScenarios";
import { waitForMaintenance } from "@test/storedData";
import * as fc from "fast-check";
import { strToU8 } from "fflate";

import { putSessions } from "@/ledger/sessions/sessionUpdates";
import { updateLedgers } from "@/store/ledgerActions";
import { deletePass } from "@/store/passActions";
import type { Session } from "@/types/session";
import { shiftDays } from "@/utils/calendar";

const ledger = buildLedger({
  pass: { id: "p1" },
  sessions: fc.sample(sessionArbitrary, 190),
  contractFiles: [buildStoredContract("f1")],
});
const data = buildAppData([ledger, buildLedger()]);
const weeklySessions = Array.from({ length: 26 }, (_, weekIndex) =>
  buildSession({ seriesId: "series", date: shiftDays("2027-01-11", weekIndex * 7) }),
);
const backup = buildMinimalBackup();
const backupZip = zipBackup(
  {
    ...backup,
    passes: [...backup.passes, { ...backup.passes[0], id: "p2" }],
    contractFiles: [buildStoredContract("f2")],
  },
  { "files/f2.pdf": strToU8("f2") },
);

function saveSessions({ store }: Device, sessions: Session[]) {
  return updateLedgers(store, [
    { passId: "p1", update: (current) => putSessions(current, sessions) },
  ]);
}

function restoreBackup(device: Device) {
  return restoreBytes(device, backupZip, { sourceByPassId: new Map([["p1", "backup"]]) });
}

const OPERATIONS = [
  {
    name: "a save",
    run: (device: Device) => saveSessions(device, [{ ...ledger.sessions[0], note: "Edited" }]),
  },
  { name: "a repeat booking", run: (device: Device) => saveSessions(device, weeklySessions) },
  { name: "a pass deletion", run: ({ store }: Device) => deletePass(store, "p1") },
  { name: "a restore", run: restoreBackup },
  { name: "a restore on a fresh install", run: restoreBackup, isFreshInstall: true },
];

async function readAfterRestart(services: Device["services"]) {
  const restarted = await openStore({ services: cloneDevice(services) });
  return { ...restarted.store.getState(), files: restarted.services.fileStore.files };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${NOW}Z`) });
  jest.spyOn(console, "warn").mockImplementation();
});

describe.each(FAULT_MODES)("with a %s fault at any step", (mode) => {
  test.each(OPERATIONS)(
    "$name is stored in full if it resolved, and not at all if it rejected",
    async ({ run, isFreshInstall }) => {
      const original = isFreshInstall ? createTestServices() : (await openDevice(data)).services;
      const oldState = await readAfterRestart(original);
      const reference = await openStore({ services: cloneDevice(original) });
      await run(reference);
      const newState = await readAfterRestart(reference.services);
      expect(newState).not.toEqual(oldState);

      const outcomes = new Set<string>();
      for (let stepIndex = 0; ; stepIndex += 1) {
        const device = await openStore({ services: cloneDevice(original) });
        const fault = injectFault(device.services, mode, stepIndex);

        const [{ status }] = await Promise.allSettled([run(device)]);
        await waitForMaintenance(device.services);

        if (!fault.wasTriggered()) break;
        const expected = status === "fulfilled" ? newState : oldState;
        expect(device.store.getState().data).toEqual(expected.data);
        expect(await readAfterRestart(device.services)).toEqual(expected);
        outcomes.add(status);
      }
      expect(outcomes).toEqual(new Set(["rejected", "fulfilled"]));
    },
  );
});
