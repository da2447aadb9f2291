import { buildAppData, buildLedger, buildSession } from "@test/builders";
import { createTestServices } from "@test/createTestServices";
import { openStore } from "@test/openStore";
import { createLimitedStore } from "@test/standIns/faultyStorage";
import {
  buildSessions,
  buildStoredContract,
  openWithSessions,
  saveSession,
} from "@test/storageScenarios";
import { readStoredData } from "@test/storedData";
import { randomUUID } from "node:crypto";

import { ValueTooLargeError } from "@/types/storageErrors";

test("Android's default 6 MB holds 10,000 sessions on one pass and 200 contract pages", async () => {
  const sessions = buildSessions(10_000, {
    state: "attended",
    seriesId: randomUUID(),
    cancelDeadline: "2027-01-10T19:00:00.000",
    isDeadlineFromRule: true,
    settledAt: "2027-01-11T20:00:00.000",
  }).map((session) => ({ ...session, id: randomUUID() }));
  const contractFiles = Array.from({ length: 200 }, () =>
    buildStoredContract(randomUUID(), { ocrText: "환불 규정 ".repeat(250) }),
  );
  const ledger = buildLedger({ pass: { id: randomUUID() }, sessions, contractFiles });
  const services = { ...createTestServices(), primaryStore: createLimitedStore(6 * 1024 * 1024) };
  const device = await openStore({ data: buildAppData([ledger]), services });

  await saveSession(device, buildSession({ passId: ledger.pass.id }));
  services.snapshotStore.values.clear();

  const stored = (await readStoredData(services)).ledgers.get(ledger.pass.id)!;
  expect(stored.sessions).toHaveLength(10_001);
  expect(stored.contractFiles).toEqual(ledger.contractFiles);
});

test("sessions with long notes are split into values under 1 MB", async () => {
  const { services } = await openWithSessions(buildSessions(100, { note: "가".repeat(8000) }));

  const valueSizes = [...services.primaryStore.values.values()].map((value) =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...valueSizes)).toBeLessThanOrEqual(1_000_000);
});

test("one record over 1 MB in bytes is refused", async () => {
  const session = buildSession({ passId: "p1", note: "가".repeat(340_000) });

  await expect(saveSession(await openWithSessions([]), session)).rejects.toThrow(
    ValueTooLargeError,
  );
});
