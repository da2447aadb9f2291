import { buildMinimalBackup, zipBackup } from "@test/backups";
import { US_LOCALE } from "@test/builders";
import { buildPickedFile } from "@test/standIns/files";
import { buildStoredContract } from "@test/storageScenarios";
import * as fc from "fast-check";
import { strFromU8, strToU8, zipSync } from "fflate";

import { describeBackupProblem } from "@/components/storage/backupText";
import { BackupError } from "@/types/backup";
import { createFormatter } from "@/utils/formatter";

import { readBackupArchive } from "./readArchive";

const backup = { ...buildMinimalBackup(), contractFiles: [buildStoredContract("f1")] };
const [pass] = backup.passes;
const [session] = backup.sessions;
const [check] = backup.balanceChecks;
const jsonBytes = strToU8(JSON.stringify(backup));
const fileEntries = { "files/f1.pdf": strToU8("contract") };
const validZip = zipBackup(backup, fileEntries);

async function readArchive(bytes: Uint8Array, name = "backup.zip") {
  const { readContractBytes, ...content } = await readBackupArchive(buildPickedFile(name, bytes));
  const contractBytes = await readContractBytes("f1.pdf");
  return { ...content, contractText: contractBytes && strFromU8(contractBytes) };
}

async function getRejectionMessage(bytes: Uint8Array, name?: string) {
  const { problem } = await readArchive(bytes, name).catch((error) => error);
  return describeBackupProblem(createFormatter(US_LOCALE), problem);
}

function zipWith(changes: object) {
  return zipBackup({ ...backup, ...changes }, fileEntries);
}

/** Overwrites a 32-bit field of the first entry in the central directory. */
function patchDirectory(fieldOffset: number, value: number) {
  const bytes = Buffer.from(validZip);
  bytes.writeUInt32LE(value, bytes.indexOf("PK\x01\x02") + fieldOffset);
  return bytes;
}

test.each([
  [
    "zipped again on macOS, inside a directory",
    zipSync({
      "My backup": { "backup.json": jsonBytes, ".DS_Store": strToU8("x"), ...fileEntries },
      "__MACOSX/My backup/._backup.json": strToU8("x"),
    }),
  ],
  [
    "zipped with backslashes",
    zipSync({ "a\\backup.json": jsonBytes, "a\\files\\f1.pdf": strToU8("contract") }),
  ],
  [
    "zipped without compression",
    zipSync({ "backup.json": jsonBytes, ...fileEntries }, { level: 0 }),
  ],
  [
    "saved with a byte-order mark, tabs and CRLF",
    zipSync({
      ...fileEntries,
      "backup.json": strToU8(
        `\uFEFF${JSON.stringify(backup, null, "\t")}\n`.replaceAll("\n", "\r\n"),
      ),
    }),
  ],
  [
    "saved with null and unknown fields",
    zipWith({ passes: [{ ...pass, notes: null, color: "red" }] }),
  ],
])("a backup %s reads the same", async (_name, bytes) => {
  expect(await readArchive(bytes)).toEqual(await readArchive(validZip));
});

test("backup.json alone is read, with its contract files reported missing", async () => {
  const { ledgers } = await readArchive(validZip);

  expect(await readArchive(jsonBytes, "backup.json")).toMatchObject({
    ledgers,
    missingFileCount: 1,
  });
});

test.each([
  ["This file is empty", new Uint8Array()],
  ["This isn't a zip file", strToU8("%PDF-1.4")],
  ["This zip file is cut off", validZip.slice(0, 300)],
  ["This zip file has a password", patchDirectory(8, 1)],
  ["unusual compression", patchDirectory(10, 14)],
  ["backup.json in this zip file is damaged", patchDirectory(24, 10)],
  ["This backup is too large", patchDirectory(24, 65 * 1024 * 1024)],
  ["has no backup.json", zipSync({ "data.json": jsonBytes })],
  ["more than one backup", zipSync({ "a/backup.json": jsonBytes, "b/backup.json": jsonBytes })],
  ["isn't saved as UTF-8", zipSync({ "backup.json": Uint8Array.of(0xff, 0xfe, 0x7b, 0) })],
  ["isn't valid JSON", zipSync({ "backup.json": jsonBytes.slice(0, -1) })],
  ["from another app", zipWith({ app: "other" })],
  ["from a newer version", zipWith({ formatVersion: 2, passes: "changed" })],
  ["too many records", zipWith({ sessions: Array(50_000).fill({}) })],
  [
    'session 1 has an invalid date: "2027-02-30"',
    zipWith({ sessions: [{ ...session, date: "2027-02-30" }] }),
  ],
  [
    'pass 1 has an invalid expiryDate: "2020-01-01"',
    zipWith({ passes: [{ ...pass, expiryDate: "2020-01-01" }] }),
  ],
  ["pass 1 is missing its name", zipWith({ passes: [{ ...pass, name: undefined }] })],
  ["This backup is missing its sessions", zipWith({ sessions: undefined })],
  ['session 2 repeats the id "s1"', zipWith({ sessions: [session, session] })],
  [
    "session 1 belongs to a pass that is missing",
    zipWith({ sessions: [{ ...session, passId: "p9" }] }),
  ],
])("an invalid file is rejected with: %s", async (message, bytes) => {
  expect(await getRejectionMessage(bytes)).toContain(message);
});

test("a CSV export is named as such", async () => {
  expect(await getRejectionMessage(strToU8("date,state\n"), "sessions.csv")).toContain(
    "This is a CSV file",
  );
});

test("one changed byte never gives different records or contract bytes", async () => {
  const { ledgers } = await readArchive(validZip);
  await fc.assert(
    fc.asyncProperty(fc.nat(validZip.length - 1), fc.nat(255), async (index, byte) => {
      const result = await readArchive(validZip.with(index, byte)).catch((error) => error);
      if (result instanceof BackupError) return;

      expect(result.ledgers).toEqual(ledgers);
      expect(result.contractText).toBe(result.missingFileCount === 0 ? "contract" : undefined);
    }),
    { numRuns: 300 },
  );
});

describe("absent fields of balance checks", () => {
  async function readChecks(changes: object) {
    return (await readArchive(zipWith(changes))).ledgers[0].balanceChecks;
  }
  const laterCheck = { ...check, id: "c2", checkedOn: "2027-01-07" };

  test("only the earliest check is agreed, whatever its position", async () => {
    expect(await readChecks({ balanceChecks: [laterCheck, check] })).toMatchObject([
      { sequence: 1, checkedAt: "2027-01-07T23:59:59.999", agreed: false, isOpening: false },
      { sequence: 2, checkedAt: "2026-12-30T23:59:59.999", agreed: true, isOpening: true },
    ]);
  });

  test("a first check after a settled session is not an opening balance", async () => {
    expect(await readChecks({ balanceChecks: [laterCheck] })).toMatchObject([
      { agreed: true, isOpening: false },
    ]);
  });

  test("a first check from the day of creation is an opening balance despite earlier sessions", async () => {
    expect(await readChecks({ sessions: [{ ...session, date: "2026-12-01" }] })).toMatchObject([
      { isOpening: true },
    ]);
  });

  test("a part-used pass with no check gets its opening check", async () => {
    expect(await readChecks({ balanceChecks: [] })).toMatchObject([
      { confirmedBalance: 13, checkedOn: "2026-12-30", agreed: true, isOpening: true },
    ]);
  });

  test("a full pass with no check gets none", async () => {
    expect(
      await readChecks({ passes: [{ ...pass, confirmedBalance: 20 }], balanceChecks: [] }),
    ).toEqual([]);
  });
});
