import { CameraView } from "expo-camera";
import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

const JPEG_QUALITY = 0.85;

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary, full-resolution JPEG. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onStatusChange: (status: "ready" | "failed") => void;
}

/** A live preview of the rear camera that fills its parent. */
export function Viewfinder({ ref, onStatusChange }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraRef.current?.takePictureAsync({ quality: JPEG_QUALITY });
      if (!photo) throw new Error("takePictureAsync returned no picture.");
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      style={StyleSheet.absoluteFill}
      onCameraReady={() => onStatusChange("ready")}
      onMountError={() => onStatusChange("failed")}
    />
  );
}
