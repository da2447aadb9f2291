import { buildAppData, buildLedger, createTestId } from "@test/builders";
import { buildContractFile, JPEG_BYTES } from "@test/contractBuilders";
import { renderApp } from "@test/renderApp";
import { expectFigure, fillFields, pressButton } from "@test/screenActions";
import { buildPickedFile } from "@test/standIns/files";
import { waitForMaintenance } from "@test/storedData";
import { CameraView } from "expo-camera";
import { act, screen } from "expo-router/testing-library";
import { Image } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { ContractFile } from "@/types/contractFile";

beforeAll(() => {
  jest
    .spyOn(CameraView.prototype, "takePictureAsync")
    .mockImplementation(async () => ({ uri: `file:///cache/${createTestId()}.jpg` }));
});

async function openContracts(contractFiles: ContractFile[] = []) {
  const data = buildAppData([buildLedger({ pass: { id: "p1" }, contractFiles })]);
  const { services } = await renderApp({ data, url: "/pass/p1/contract" });
  return services;
}

async function openCamera(buttonName: string) {
  await pressButton(buttonName);
  act(() => screen.UNSAFE_getByType(CameraView).props.onCameraReady());
}

async function openPickedImage() {
  // jest-expo mocks the native image loader with an outdated signature.
  jest.spyOn(Image, "getSize").mockImplementation((_uri, onSize) => onSize(3024, 4032));
  const services = await openContracts();
  services.filePicker.queue.push([buildPickedFile("terms.jpg", JPEG_BYTES)]);
  await pressButton("Pick file");
  await pressButton(/^Open terms.jpg/);
  return services;
}

test("a photo is recognized and searchable", async () => {
  await openContracts();
  await openCamera("Photo");

  await pressButton("Take photo");
  await fillFields({ Search: "refund" });

  await expectFigure("match-count", "1 of 2 matches");
});

test("a finished scan stores its pages and leaves no temporary photo", async () => {
  const { camera, fileStore } = await openContracts();
  await openCamera("Scan");

  for (const name of ["Take photo", "Take photo", "Retake", "Take photo", "Done"])
    await pressButton(name);

  expect(fileStore.files.size).toBe(2);
  expect(camera.temporaryPhotoCount).toBe(0);
});

test("a discarded scan leaves nothing behind", async () => {
  const { camera, fileStore } = await openContracts();
  await openCamera("Scan");

  for (const name of ["Take photo", "Close", "Discard"]) await pressButton(name);

  expect(fileStore.files.size).toBe(0);
  expect(camera.temporaryPhotoCount).toBe(0);
});

test("a denied camera is explained, with a link to the system settings", async () => {
  const { camera } = await openContracts();
  camera.access = "denied";

  await pressButton("Scan");
  await pressButton("Open settings");

  expect(screen.getByText(/Pick file still works/)).toBeOnTheScreen();
  expect(camera.settingsOpenCount).toBe(1);
});

test("a full disk shows a message and leaves nothing behind", async () => {
  const services = await openContracts();
  const file = buildPickedFile("terms.jpg", JPEG_BYTES);
  services.filePicker.queue.push([file]);
  services.primaryStore.failWrites = true;
  jest.spyOn(console, "warn").mockImplementation(() => {});

  await pressButton("Pick file");
  await waitForMaintenance(services);

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(services.fileStore.files.size).toBe(0);
  expect(file.isReleased).toBe(true);
});

test("a topic chip finds its clause in English and Korean", async () => {
  await openContracts([buildContractFile({ ocrText: "You may suspend the pass.\n휴회 신청" })]);

  await pressButton("Freeze");

  await expectFigure("match-count", "1 of 2 matches");
});

test("Previous match wraps around to the last one", async () => {
  await openContracts([buildContractFile({ ocrText: "fee, Fee, FEE" })]);
  await fillFields({ Search: "fee" });

  await pressButton("Previous match");

  await expectFigure("current-match", "FEE");
});

test("a PDF opens outside the app", async () => {
  const { documentReader, filePicker } = await openContracts();
  filePicker.queue.push([buildPickedFile("terms.pdf", "%PDF-1.7")]);
  await pressButton("Pick file");

  await pressButton(/^Open terms.pdf/);

  expect(documentReader.openedUris).toEqual([expect.stringContaining("application/pdf")]);
});

test("opening a file whose bytes are missing says so", async () => {
  await openContracts([buildContractFile({ ocrText: "Terms" })]);

  await pressButton(/^Open Page 1/);

  expect(screen.getByText(/no longer on this device/)).toBeOnTheScreen();
});

test("Share exports the stored bytes", async () => {
  const { fileExporter } = await openPickedImage();

  await pressButton("Share");

  expect(fileExporter.exportedFiles).toMatchObject([{ name: "contract.jpg", bytes: JPEG_BYTES }]);
});

test("pinching zooms the image", async () => {
  await openPickedImage();

  act(() =>
    fireGestureHandler(getByGestureTestId("pinch"), [{ scale: 1 }, { scale: 1 }, { scale: 2.5 }]),
  );

  expect(await screen.findByText("Zoom 250%")).toBeOnTheScreen();
});
