import { type ReactNode, useRef, useState } from "react";
import { Pressable, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useFormatter, useServices } from "@/context/AppContext";
import { useCapturedPhotos } from "@/hooks/useCapturedPhotos";
import type { CameraMode } from "@/hooks/useContractCapture";
import { useDialog } from "@/hooks/useDialog";
import { useToast } from "@/hooks/useToast";
import type { PickedFile } from "@/types/services/files";

import { FrameGuide } from "./FrameGuide";
import { FullScreenModal } from "./FullScreenModal";
import { ScannedPages } from "./ScannedPages";
import { Viewfinder, type ViewfinderHandle } from "./Viewfinder";

interface Props {
  mode: CameraMode;
  /** Takes ownership of `photos`, which is empty if the user cancels. */
  onClose: (photos: readonly PickedFile[]) => void;
}

export function CameraModal({ mode, onClose }: Props): ReactNode {
  const { camera } = useServices();
  const { formatQuantity } = useFormatter();
  const { askConfirmation } = useDialog();
  const showToast = useToast();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<"starting" | "ready" | "capturing" | "failed">("starting");
  const { photos, addPhoto, removeLastPhoto, detachPhotos } = useCapturedPhotos();
  const isScan = mode === "scan";
  const canFinish = photos.length > 0 && status !== "capturing";

  async function takePhoto(): Promise<void> {
    if (!viewfinderRef.current) return;
    setStatus("capturing");
    try {
      addPhoto(await camera.loadPhoto(await viewfinderRef.current.takePhoto()));
      if (!isScan) onClose(detachPhotos());
    } catch (error) {
      console.warn("Taking a photo failed.", error);
      showToast({
        message: "Couldn't take the photo. Check your free storage and try again.",
        isError: true,
      });
    }
    setStatus("ready");
  }

  async function cancelCapture(): Promise<void> {
    const isConfirmed =
      photos.length === 0 ||
      (await askConfirmation({
        title: `Discard ${formatQuantity(photos.length, "scanned page")}?`,
        confirmLabel: "Discard",
        cancelLabel: "Keep scanning",
        isDestructive: true,
      }));
    if (isConfirmed) onClose([]);
  }

  return (
    <FullScreenModal
      title={isScan ? `Scan page ${photos.length + 1}` : "Photograph the contract"}
      subtitle={isScan ? "Fit the page inside the frame." : "Keep the whole page in view."}
      onClose={cancelCapture}
      footer={
        <>
          {isScan && <ScannedPages photos={photos} />}
          <View className="flex-row items-center justify-center gap-[8px]">
            {isScan && (
              <Button
                isCompact
                label="Retake"
                disabled={!canFinish}
                className="flex-1"
                onPress={removeLastPhoto}
              />
            )}
            <Pressable
              role="button"
              aria-label="Take photo"
              disabled={status !== "ready"}
              onPress={takePhoto}
              className={`h-[68px] w-[68px] rounded-full border-[3px] border-strong p-[4px] active:opacity-60 ${status === "ready" ? "" : "opacity-40"}`}
            >
              <View className="flex-1 rounded-full bg-strong" />
            </Pressable>
            {isScan && (
              <Button
                isCompact
                variant="primary"
                label="Done"
                disabled={!canFinish}
                className="flex-1"
                onPress={() => onClose(detachPhotos())}
              />
            )}
          </View>
        </>
      }
    >
      {status === "failed" ? (
        <EmptyState
          icon="camera-off"
          title="The camera didn't start"
          message="Close other apps that use it and try again. Pick file still works."
        />
      ) : (
        <View className="flex-1 bg-black">
          <Viewfinder ref={viewfinderRef} onStatusChange={setStatus} />
          {isScan && <FrameGuide />}
        </View>
      )}
    </FullScreenModal>
  );
}
