import { type ReactNode, useState } from "react";

import { CapturePanel } from "@/components/contracts/CapturePanel";
import { Button } from "@/components/ui/Button";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { useContractCapture } from "@/hooks/useContractCapture";

import { AttachmentCard } from "./AttachmentCard";
import type { AttachmentControls } from "./useAttachment";

interface Props {
  controls: AttachmentControls;
}

export function ContractSection({ controls }: Props): ReactNode {
  const { attachment, replaceAttachment, retryReading, removeAttachment } = controls;
  const capture = useContractCapture(replaceAttachment);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      {attachment ? (
        <AttachmentCard
          attachment={attachment}
          onRetry={retryReading}
          onRemove={removeAttachment}
        />
      ) : (
        <Button
          variant="dashed"
          icon="maximize"
          label="Fill in from a contract"
          disabled={capture.isProcessing}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <CapturePanel capture={capture} />
      {isMenuOpen && (
        <MenuSheet
          title="Add the contract"
          items={[
            { label: "Scan", icon: "camera", onPress: () => capture.openCamera("scan") },
            { label: "Pick file", icon: "folder", onPress: capture.pickFiles },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
