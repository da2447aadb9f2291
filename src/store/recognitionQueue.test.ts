import { buildAppData, buildLedger } from "@test/builders";
import { buildContractFile, JPEG_BYTES } from "@test/contractBuilders";
import { createTestServices } from "@test/createTestServices";
import { openStore } from "@test/openStore";
import { setImmediate as flushPromises } from "node:timers/promises";

import { RecognitionError } from "@/types/services/contracts";

import { deleteContractFile, rotateContractFile } from "./contractActions";
import { recognitionStore, retryRecognition, startRecognitionQueue } from "./recognitionQueue";

let stopQueue: () => void;

afterEach(() => {
  stopQueue();
  jest.restoreAllMocks();
});

/** Starts the queue on pending photos. Each `recognize` call waits in `jobs` to be settled. */
async function startQueue(fileCount = 1) {
  const services = createTestServices();
  const contractFiles = Array.from({ length: fileCount }, (_, sequence) =>
    buildContractFile({ sequence }),
  );
  for (const { uri, mime } of contractFiles)
    await services.fileStore.writeFile(uri, JPEG_BYTES, mime);
  const data = buildAppData([buildLedger({ pass: { id: "p1" }, contractFiles })]);
  const { store } = await openStore({ data, services });
  const jobs = [];
  services.textRecognizer.recognize = (_uri, options) =>
    new Promise((resolve, reject) => jobs.push({ ...options, resolve, reject }));
  stopQueue = startRecognitionQueue(store, services);
  await flushPromises();

  async function getFiles() {
    await flushPromises();
    return store.getState().data.ledgers.get("p1").contractFiles;
  }
  return { store, services, jobs, getFiles };
}

test("starts the next stored file only when the previous one is done", async () => {
  const { jobs, getFiles } = await startQueue(2);
  expect(jobs).toHaveLength(1);

  jobs[0].resolve("First page");

  expect(await getFiles()).toMatchObject([
    { ocrStatus: "done", ocrText: "First page" },
    { ocrStatus: "pending" },
  ]);
  expect(jobs).toHaveLength(2);
});

test("publishes the progress of the active file", async () => {
  const { jobs, getFiles } = await startQueue();
  const [file] = await getFiles();

  jobs[0].onProgress(0.4);

  expect(recognitionStore.getState().activeJob).toEqual({ fileId: file.id, percent: 40 });
});

test("stores the reason for a failure", async () => {
  const { jobs, getFiles } = await startQueue();

  jobs[0].reject(new RecognitionError("noText"));

  expect(await getFiles()).toMatchObject([{ ocrStatus: "failed", ocrFailure: "noText" }]);
});

test("fails a file whose bytes are missing", async () => {
  const { services, jobs, getFiles } = await startQueue(2);

  services.fileStore.files.clear();
  jobs[0].resolve("First page");

  expect((await getFiles())[1]).toMatchObject({ ocrStatus: "failed", ocrFailure: "missingFile" });
});

test("aborts the job of a deleted file and stores no result", async () => {
  const { store, jobs, getFiles } = await startQueue();

  await deleteContractFile(store, (await getFiles())[0]);
  expect(jobs[0].signal.aborted).toBe(true);
  jobs[0].resolve("Deleted text");

  expect(await getFiles()).toEqual([]);
});

test("discards the result of an image that was rotated meanwhile", async () => {
  const { store, jobs, getFiles } = await startQueue();

  await rotateContractFile(store, (await getFiles())[0]);
  jobs[0].resolve("Sideways text");

  expect(await getFiles()).toMatchObject([{ ocrStatus: "pending" }]);
  expect(jobs[1].rotationDeg).toBe(90);
});

test("waits for a retry when the result cannot be stored", async () => {
  const { store, services, jobs, getFiles } = await startQueue();
  jest.spyOn(console, "warn").mockImplementation(() => {});
  services.primaryStore.failWrites = true;
  jobs[0].resolve("Text");
  const [file] = await getFiles();
  expect(jobs).toHaveLength(1);

  services.primaryStore.failWrites = false;
  await retryRecognition(store, file);
  await flushPromises();

  expect(jobs).toHaveLength(2);
});
