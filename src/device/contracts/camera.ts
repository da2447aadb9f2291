import { Camera } from "expo-camera";
import { File } from "expo-file-system";
import { openSettings } from "expo-linking";

import type { CameraService } from "@/types/services/contracts";

export const camera: CameraService = {
  async requestAccess() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? "granted" : "denied";
  },
  hasAccess: async () => (await Camera.getCameraPermissionsAsync()).granted,
  openSettings: () => openSettings(),
  async loadPhoto(uri) {
    const file = new File(uri);
    return {
      name: file.name,
      uri,
      sizeBytes: file.size,
      readBytes: async (start, end) => (await file.bytes()).subarray(start, end),
      release() {
        if (file.exists) file.delete();
      },
    };
  },
};
