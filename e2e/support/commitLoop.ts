/** Runs in the browser: the real repository and storage services, with no screens to slow it. */
import { buildAppData, buildLedger, buildSession } from "@test/builders";

import { createRepository } from "@/db/repository";
import { createFileStore } from "@/device/files/fileStore";
import { createStorageServices } from "@/device/storage";

/** Adds one session per commit, and resolves to the number of sessions after the last one. */
export async function addSessions(commitCount: number) {
  const createId = () => crypto.randomUUID();
  const services = { ...createStorageServices(), fileStore: createFileStore(), createId };
  const repository = createRepository(services, { onChange() {}, onRepair() {} });

  let sessionCount = 0;
  for (let index = 0; index < commitCount; index += 1) {
    await repository.commit(({ ledgers }) => {
      const sessions = [...(ledgers.get("p1")?.sessions ?? []), buildSession({ id: createId() })];
      sessionCount = sessions.length;
      return buildAppData([buildLedger({ pass: { id: "p1" }, sessions })]);
    });
  }
  return sessionCount;
}
