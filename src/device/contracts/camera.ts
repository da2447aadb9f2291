import { Camera } from "expo-camera";
import { openSettings } from "expo-linking";

import type { CameraService } from "@/types/services/contracts";

import { openPickedFile } from "../files/pickedFile";

export const camera: CameraService = {
  async requestAccess() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? "granted" : "denied";
  },
  hasAccess: async () => (await Camera.getCameraPermissionsAsync()).granted,
  openSettings: () => openSettings(),
  loadPhoto: async (uri) => openPickedFile(uri, "photo.jpg"),
};
