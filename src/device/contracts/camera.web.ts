import type { CameraService } from "@/types/services/contracts";

import { openPickedBlob } from "../files/pickedBlob";

export const camera: CameraService = {
  async requestAccess() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach((track) => track.stop());
      return "granted";
    } catch (error) {
      const isDenied = error instanceof DOMException && error.name === "NotAllowedError";
      return isDenied ? "denied" : "unavailable";
    }
  },
  async hasAccess() {
    const { state } = await navigator.permissions.query({ name: "camera" });
    return state === "granted";
  },
  async loadPhoto(uri) {
    const blob = await (await fetch(uri)).blob();
    return openPickedBlob(blob, "photo.jpg", uri);
  },
};
