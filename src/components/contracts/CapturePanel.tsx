import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useServices } from "@/context/AppContext";
import type { ContractCapture } from "@/hooks/useContractCapture";

import { AlertNotice } from "./AlertNotice";
import { CameraModal } from "./CameraModal";
import { REJECTION_MESSAGES } from "./contractText";

function CameraDeniedAlert(): ReactNode {
  const { openSettings } = useServices().camera;
  const instructions = openSettings
    ? "Allow it in Settings."
    : "Open your browser's site settings from the icon beside the address, and allow Camera.";
  return (
    <AlertNotice
      title="Camera access is off."
      message={`Punchbook needs camera permission to photograph a contract. ${instructions} Pick file still works.`}
    >
      {openSettings && (
        <Button isCompact icon="settings" label="Open settings" onPress={openSettings} />
      )}
    </AlertNotice>
  );
}

interface Props {
  capture: ContractCapture;
}

/** Shows the camera while it is open, and why the camera or a file could not be used. */
export function CapturePanel({ capture }: Props): ReactNode {
  const { cameraAccess, cameraMode, closeCamera, rejectedFiles } = capture;
  return (
    <>
      {cameraAccess === "denied" && <CameraDeniedAlert />}
      {cameraAccess === "unavailable" && (
        <AlertNotice
          title="No camera is available."
          message="Check that one is connected, allowed in your settings and not in use by another app. Pick file still works."
        />
      )}
      {rejectedFiles.map(({ name, reason }, index) => (
        <AlertNotice
          key={index}
          title={`${name} wasn't added.`}
          message={REJECTION_MESSAGES[reason]}
        />
      ))}
      {cameraMode && <CameraModal mode={cameraMode} onClose={closeCamera} />}
    </>
  );
}
