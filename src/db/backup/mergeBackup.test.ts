import { ledgerArbitrary } from "@test/arbitraries";
import { buildMinimalBackup, zipBackup } from "@test/backups";
import { buildAppData, buildLedger, buildSession, createTestId } from "@test/builders";
import { openStore } from "@test/openStore";
import {
  buildStoredContract,
  createBackupBytes,
  openDevice,
  previewBytes,
  readFileTexts,
  restoreBytes,
} from "@test/storageScenarios";
import { readStoredData } from "@test/storedData";
import * as fc from "fast-check";
import { strToU8 } from "fflate";

import type { PassLedger } from "@/types/appData";

const OLDER = "2027-01-02T09:00:00.000Z";
const NEWER = "2027-01-05T09:00:00.000Z";
const sharedSession = buildSession();

function buildVersion(updatedAt: string, records: Partial<PassLedger> = {}) {
  return buildLedger({ sessions: [sharedSession], ...records, pass: { id: "p1", updatedAt } });
}

async function backUpLedgers(ledgers: PassLedger[], settings = {}) {
  return createBackupBytes(await openDevice(buildAppData(ledgers, settings)));
}

const annotatedLedgerArbitrary = fc
  .tuple(ledgerArbitrary, fc.string({ unit: "binary" }))
  .map(([ledger, text]) =>
    buildLedger({
      ...ledger,
      pass: { ...ledger.pass, notes: text },
      contractFiles: [buildStoredContract(createTestId(), { ocrText: text })],
    }),
  );

test("backup then restore on a new device gives the same data and files", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(annotatedLedgerArbitrary, { minLength: 1, maxLength: 3 }),
      fc.boolean(),
      async (ledgers, morningEnabled) => {
        const source = await openDevice(buildAppData(ledgers, { morningEnabled }));
        const target = await openStore();

        await restoreBytes(target, await createBackupBytes(source));

        expect(await readStoredData(target.services)).toEqual(source.store.getState().data);
        expect(readFileTexts(target)).toEqual(readFileTexts(source));
      },
    ),
    { numRuns: 40 },
  ));

test("restoring twice changes nothing", async () => {
  const contractFiles = [buildStoredContract("f1", { uri: "scan.pdf" })];
  const bytes = zipBackup(
    { ...buildMinimalBackup(), balanceChecks: [], contractFiles },
    { "files/scan.pdf": strToU8("scan") },
  );
  const device = await openStore();
  const firstResult = await restoreBytes(device, bytes);

  expect(await previewBytes(device, bytes)).toMatchObject({ identicalPassCount: 1 });
  expect(await restoreBytes(device, bytes)).toBe(firstResult);
});

test("new passes are added beside the device's own", async () => {
  const device = await openDevice(buildAppData([buildLedger({ pass: { id: "own" } })]));

  const { ledgers } = await restoreBytes(device, zipBackup());

  expect([...ledgers.keys()]).toEqual(["own", "p1"]);
});

test("record order and notificationIds are not differences", async () => {
  const otherSession = buildSession();
  const bytes = await backUpLedgers([
    buildVersion(OLDER, { sessions: [sharedSession, otherSession] }),
  ]);
  const sessions = [{ ...otherSession, notificationIds: ["n1"] }, sharedSession];
  const device = await openDevice(buildAppData([buildVersion(OLDER, { sessions })]));

  expect(await previewBytes(device, bytes)).toMatchObject({ conflicts: [], identicalPassCount: 1 });
});

test.each([
  ["a newer backup that has every record", "backup", buildVersion(OLDER)],
  ["an older backup", "device", buildVersion("2027-01-06T09:00:00.000Z")],
  [
    "a newer backup that lacks a session",
    "device",
    buildVersion(OLDER, { sessions: [buildSession()] }),
  ],
  [
    "a newer backup that lacks a contract",
    "device",
    buildVersion(OLDER, { contractFiles: [buildStoredContract("f1")] }),
  ],
])("with %s, the %s version is the default", async (_name, expectedSource, deviceLedger) => {
  const versions = {
    device: deviceLedger,
    backup: buildVersion(NEWER, { sessions: [sharedSession, buildSession()] }),
  };
  const device = await openDevice(buildAppData([deviceLedger]));

  const { ledgers } = await restoreBytes(device, await backUpLedgers([versions.backup]));

  expect(ledgers.get("p1")).toEqual(versions[expectedSource]);
});

test("the user's choice overrides the default", async () => {
  const backupLedger = buildVersion(OLDER, { sessions: [] });
  const device = await openDevice(buildAppData([buildVersion(NEWER)]));

  const { ledgers } = await restoreBytes(device, await backUpLedgers([backupLedger]), {
    sourceByPassId: new Map([["p1", "backup"]]),
  });

  expect(ledgers.get("p1")).toEqual(backupLedger);
});

test("a session saved after the preview is not dropped", async () => {
  const device = await openDevice(buildAppData([buildVersion(OLDER)]));
  const preview = await previewBytes(device, await backUpLedgers([buildVersion(NEWER)]));
  const changedLedger = buildVersion(OLDER, { sessions: [sharedSession, buildSession()] });
  await device.store.commit(() => buildAppData([changedLedger]));

  await preview.applyRestore({});

  expect(device.store.getState().data.ledgers.get("p1")).toBe(changedLedger);
});

test("settings that the user has changed are kept by default", async () => {
  const device = await openDevice(buildAppData([buildLedger()], { startOffsetMin: 15 }));

  const { settings } = await restoreBytes(device, await backUpLedgers([], { startOffsetMin: 120 }));

  expect(settings.startOffsetMin).toBe(15);
});

test("a session id that another pass uses is renamed", async () => {
  const device = await openDevice(
    buildAppData([buildLedger({ sessions: [buildSession({ id: "s1" })] })]),
  );

  const { ledgers } = await restoreBytes(device, zipBackup());

  expect(ledgers.get("p1")?.sessions).toMatchObject([{ id: "p1-s1" }]);
});

describe("contract files", () => {
  function zipContract(fields: { uri: string; mime?: string }) {
    const contractFiles = [buildStoredContract("f1", fields)];
    return zipBackup(
      { ...buildMinimalBackup(), contractFiles },
      { [`files/${fields.uri}`]: strToU8("imported") },
    );
  }

  test("a path in the archive does not choose the stored name", async () => {
    const device = await openStore();

    await restoreBytes(device, zipContract({ uri: "../../snapshot/x.pdf" }));

    expect(readFileTexts(device)).toEqual({ "f1.pdf": "imported" });
  });

  test("another pass's file of the same name is not overwritten", async () => {
    const device = await openDevice(
      buildAppData([
        buildLedger({ contractFiles: [buildStoredContract("own", { uri: "f1.pdf" })] }),
      ]),
    );

    const { ledgers } = await restoreBytes(device, zipContract({ uri: "f1.pdf" }));

    expect(readFileTexts(device)).toEqual({
      "f1.pdf": "own",
      [ledgers.get("p1")!.contractFiles[0].uri]: "imported",
    });
  });

  test("a type that a browser would run is stored as binary", async () => {
    const device = await openStore();

    await restoreBytes(device, zipContract({ uri: "page.html", mime: "text/html" }));

    expect(device.services.fileStore.files.get("f1.bin")?.mime).toBe("application/octet-stream");
  });

  test("bytes that the device has lost come back for an unchanged pass", async () => {
    const device = await openDevice(
      buildAppData([buildVersion(OLDER, { contractFiles: [buildStoredContract("f1")] })]),
    );
    const bytes = await createBackupBytes(device);
    device.services.fileStore.files.clear();

    await restoreBytes(device, bytes);

    expect(readFileTexts(device)).toEqual({ "f1.pdf": "f1" });
  });
});
