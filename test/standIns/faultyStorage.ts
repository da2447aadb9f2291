import { createTestServices } from "@test/createTestServices";

import { createMemoryFileStore } from "./files";
import { createMemoryStore, type MemoryStore } from "./storage";

type TestServices = ReturnType<typeof createTestServices>;

/**
 * - `kill`: neither this step nor any later one takes effect, as when the process dies.
 * - `fail`: this step rejects with no effect.
 * - `failAfterEffect`: this step rejects but stays readable, as on iOS.
 */
export const FAULT_MODES = ["kill", "fail", "failAfterEffect"] as const;

/** Returns new services over a copy of what `services` have stored, as after a restart. */
export function cloneDevice({
  primaryStore,
  snapshotStore,
  fileStore,
}: TestServices): TestServices {
  return {
    ...createTestServices(),
    primaryStore: createMemoryStore(new Map(primaryStore.values)),
    snapshotStore: createMemoryStore(new Map(snapshotStore.values)),
    fileStore: createMemoryFileStore(new Map(fileStore.files)),
  };
}

/** Injects a fault at step `stepIndex`, where a step writes or removes one key or one file. */
export function injectFault(
  services: TestServices,
  mode: (typeof FAULT_MODES)[number],
  stepIndex: number,
) {
  let stepCount = 0;

  /** Like AsyncStorage on iOS and the web, it continues past a failed step and then rejects. */
  async function runSteps(steps: (() => unknown)[]) {
    let hasFailed = false;
    for (const applyStep of steps) {
      const isFaulty = mode === "kill" ? stepCount >= stepIndex : stepCount === stepIndex;
      stepCount += 1;
      if (!isFaulty || mode === "failAfterEffect") applyStep();
      hasFailed ||= isFaulty;
    }
    if (hasFailed) throw new Error(`Injected "${mode}" fault at stepIndex ${stepIndex}.`);
  }

  for (const store of [services.primaryStore, services.snapshotStore]) {
    store.multiSet = (entries) =>
      runSteps(
        entries.map(
          ([key, value]) =>
            () =>
              store.values.set(key, value),
        ),
      );
    store.multiRemove = (keys) => runSteps(keys.map((key) => () => store.values.delete(key)));
  }
  const { fileStore } = services;
  fileStore.writeFile = (name, bytes, mime) =>
    runSteps([() => fileStore.files.set(name, { bytes, mime })]);
  fileStore.removeFile = (name) => runSteps([() => fileStore.files.delete(name)]);

  return { wasTriggered: () => stepCount > stepIndex };
}

const ANDROID_MAX_READABLE_BYTES = 2 * 1024 * 1024;

export function getStoredBytes(values: Map<string, string>) {
  return [...values].reduce((total, [key, value]) => total + Buffer.byteLength(key + value), 0);
}

/** Like Android, it rejects a write past `capacityBytes` and a read of a value above 2 MB. */
export function createLimitedStore(
  capacityBytes: number,
  values = new Map<string, string>(),
): MemoryStore {
  const store = createMemoryStore(values);
  return {
    ...store,
    async multiGet(keys) {
      if (keys.some((key) => Buffer.byteLength(values.get(key) ?? "") > ANDROID_MAX_READABLE_BYTES))
        throw new Error("Row too big to fit into CursorWindow.");
      return store.multiGet(keys);
    },
    async multiSet(entries) {
      if (getStoredBytes(new Map([...values, ...entries])) > capacityBytes)
        throw new Error(`The write exceeds capacityBytes ${capacityBytes}.`);
      await store.multiSet(entries);
    },
  };
}
