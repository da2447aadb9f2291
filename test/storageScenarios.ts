import { strFromU8, strToU8 } from "fflate";

import { putSessions } from "@/ledger/sessions/sessionUpdates";
import type { AppStore } from "@/store/appStore";
import { createBackup, previewRestore } from "@/store/backupActions";
import { updateLedgers } from "@/store/ledgerActions";
import type { AppData, LedgerUpdate } from "@/types/appData";
import type { RestoreChoices } from "@/types/backup";
import type { ContractFile } from "@/types/contractFile";
import type { Session } from "@/types/session";

import { buildAppData, buildLedger, buildSession } from "./builders";
import { createTestServices } from "./createTestServices";
import { openStore } from "./openStore";
import { buildPickedFile } from "./standIns/files";
import { waitForMaintenance } from "./storedData";

export interface Device {
  store: AppStore;
  services: ReturnType<typeof createTestServices>;
}

export function buildStoredContract(id: string, fields: Partial<ContractFile> = {}): ContractFile {
  return {
    id,
    passId: "p1",
    uri: `${id}.pdf`,
    mime: "application/pdf",
    pageCount: 1,
    ocrStatus: "done",
    addedAt: "2027-01-01T09:00:00.000Z",
    ...fields,
  };
}

/** Opens a store with `data`, and with a file for each contract whose content is its id. */
export function openDevice(data: AppData): Promise<Device> {
  const services = createTestServices();
  for (const { id, uri, mime } of [...data.ledgers.values()].flatMap(
    (ledger) => ledger.contractFiles,
  ))
    services.fileStore.files.set(uri, { bytes: strToU8(id), mime });
  return openStore({ data, services });
}

export async function createBackupBytes({ store, services }: Device) {
  await createBackup(store, services);
  return services.fileExporter.exportedFiles.at(-1)!.bytes;
}

export function previewBytes({ store, services }: Device, bytes: Uint8Array, name = "backup.zip") {
  return previewRestore(store, services, buildPickedFile(name, bytes));
}

export async function restoreBytes(
  device: Device,
  bytes: Uint8Array,
  choices: RestoreChoices = {},
) {
  await (await previewBytes(device, bytes)).applyRestore(choices);
  await waitForMaintenance(device.services);
  return device.store.getState().data;
}

export function readFileTexts({ services }: Device) {
  return Object.fromEntries(
    [...services.fileStore.files].map(([name, { bytes }]) => [name, strFromU8(bytes)]),
  );
}

export function buildSessions(length: number, fields: Partial<Session> = {}) {
  return Array.from({ length }, () => buildSession(fields));
}

export function openWithSessions(sessions: Session[]) {
  return openDevice(buildAppData([buildLedger({ pass: { id: "p1" }, sessions })]));
}

export async function updatePass({ store, services }: Device, update: LedgerUpdate, passId = "p1") {
  await updateLedgers(store, [{ passId, update }]);
  await waitForMaintenance(services);
}

export function saveSession(device: Device, session = buildSession({ passId: "p1" })) {
  return updatePass(device, (ledger) => putSessions(ledger, [session]), session.passId);
}
