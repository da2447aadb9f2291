import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useAppStore, useFormatter, useServices } from "@/context/AppContext";
import { useContractCapture } from "@/hooks/useContractCapture";
import { useToast } from "@/hooks/useToast";
import { useWrite } from "@/hooks/useWrite";
import { addContractFiles } from "@/store/contractActions";
import { releaseDrafts } from "@/store/contractDrafts";

import { CapturePanel } from "./CapturePanel";

interface Props {
  passId: string;
}

export function AddContractButtons({ passId }: Props): ReactNode {
  const store = useAppStore();
  const { fileStore } = useServices();
  const { formatQuantity } = useFormatter();
  const runWrite = useWrite();
  const showToast = useToast();
  const capture = useContractCapture(async (drafts) => {
    const isSaved = await runWrite(() => addContractFiles(store, fileStore, passId, drafts));
    releaseDrafts(drafts);
    if (isSaved) showToast({ message: `${formatQuantity(drafts.length, "file")} added` });
  });
  const buttonProps = { isCompact: true, className: "grow", isBusy: capture.isProcessing };

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          variant="primary"
          icon="maximize"
          label="Scan"
          onPress={() => capture.openCamera("scan")}
        />
        <Button
          {...buttonProps}
          icon="camera"
          label="Photo"
          onPress={() => capture.openCamera("photo")}
        />
        <Button {...buttonProps} icon="folder" label="Pick file" onPress={capture.pickFiles} />
      </View>
      {capture.isProcessing && <Notice message="Adding…" />}
      <CapturePanel capture={capture} />
    </>
  );
}
