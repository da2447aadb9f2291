import clamp from "lodash/clamp";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { useContractActions } from "@/hooks/useContractActions";
import type { ContractFile } from "@/types/contractFile";

import { ContractImage } from "./ContractImage";
import { FullScreenModal } from "./FullScreenModal";
import { ZoomView } from "./ZoomView";

const MAX_ZOOM = 5;

interface Props {
  file: ContractFile;
  title: string;
  onClose: () => void;
}

export function ImageViewer({ file, title, onClose }: Props): ReactNode {
  const { rotateImage, shareFile, deleteFile } = useContractActions(file, title);
  const [zoom, setZoom] = useState(1);
  const stepZoom = (step: number): void => setZoom(clamp(Math.round(zoom) + step, 1, MAX_ZOOM));

  return (
    <FullScreenModal
      title={title}
      subtitle={`Zoom ${Math.round(100 * zoom)}%`}
      onClose={onClose}
      footer={
        <View className="flex-row justify-evenly">
          <IconButton
            variant="well"
            icon="zoom-out"
            label="Zoom out"
            disabled={zoom <= 1}
            onPress={() => stepZoom(-1)}
          />
          <IconButton
            variant="well"
            icon="zoom-in"
            label="Zoom in"
            disabled={zoom >= MAX_ZOOM}
            onPress={() => stepZoom(1)}
          />
          <IconButton variant="well" icon="rotate-cw" label="Rotate" onPress={rotateImage} />
          <IconButton variant="well" icon="share" label="Share" onPress={shareFile} />
          <IconButton variant="well" icon="trash-2" label="Delete" onPress={deleteFile} />
        </View>
      }
    >
      <ZoomView zoom={zoom} maxZoom={MAX_ZOOM} onZoomChange={setZoom}>
        <ContractImage file={file} />
      </ZoomView>
    </FullScreenModal>
  );
}
