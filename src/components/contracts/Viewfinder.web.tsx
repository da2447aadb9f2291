import noop from "lodash/noop";
import { type ReactNode, useEffect, useImperativeHandle, useRef } from "react";

import type { ViewfinderProps } from "./Viewfinder";

const JPEG_QUALITY = 0.92;
/** The browser picks the camera's nearest native mode. `resizeMode` forbids cropping to fit. */
const VIDEO_CONSTRAINTS = {
  facingMode: "environment",
  width: { ideal: 4096 },
  height: { ideal: 4096 },
  resizeMode: "none",
};

/** expo-camera's web view cannot request a resolution, and its 640x480 is too small to read. */
export function Viewfinder({ ref, onStatusChange }: ViewfinderProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const streamPromise = navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
    streamPromise.then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
      },
      () => onStatusChange("failed"),
    );
    return () => {
      streamPromise.then((stream) => stream.getTracks().forEach((track) => track.stop()), noop);
    };
  }, [onStatusChange]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current;
      if (!video) throw new Error("takePhoto requires a mounted video element.");
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext("2d")?.drawImage(video, 0, 0);
      const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
      return URL.createObjectURL(blob);
    },
  }));

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatusChange("ready")}
      className="absolute inset-0 h-full w-full object-contain"
    />
  );
}
