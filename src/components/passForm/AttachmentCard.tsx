import sumBy from "lodash/sumBy";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AlertNotice } from "@/components/contracts/AlertNotice";
import { FAILURE_MESSAGES } from "@/components/contracts/contractText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { MAX_RECOGNIZED_PAGES } from "@/types/contractFile";
import { joinDetails } from "@/utils/formatter";

import type { Attachment } from "./useAttachment";

interface Props {
  attachment: Attachment;
  onRetry: () => void;
  onRemove: () => void;
}

function FilledNotice(): ReactNode {
  const title = "Filled in.";
  const message = "Check each field before you save.";
  useAnnouncement(`${title} ${message}`);
  return (
    <View role="status">
      <Notice tone="good" title={title} message={message} />
    </View>
  );
}

function ReadingStatus({ attachment, onRetry }: Omit<Props, "onRemove">): ReactNode {
  const { progress, failure, findings } = attachment;
  if (progress !== undefined)
    return <ProgressBar label="Reading the contract…" percent={Math.round(progress * 100)} />;
  if (failure) {
    return (
      <AlertNotice
        title={findings ? "Couldn't read every page." : "Couldn't read the contract."}
        message={FAILURE_MESSAGES[failure]}
      >
        <Button isCompact icon="refresh-cw" label="Retry" onPress={onRetry} />
      </AlertNotice>
    );
  }
  return findings ? (
    <FilledNotice />
  ) : (
    <AlertNotice title="No pass details were found." message="Enter them below." />
  );
}

export function AttachmentCard({ attachment, onRetry, onRemove }: Props): ReactNode {
  const { drafts } = attachment;
  const { formatQuantity } = useFormatter();
  const fileNames = drafts.flatMap((draft) => draft.originalName ?? []);
  const pageCount = sumBy(drafts, "pageCount");
  const isPartlyRead = drafts.some((draft) => draft.pageCount > MAX_RECOGNIZED_PAGES);

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center gap-3 pl-1">
        <Icon name="file-text" size={20} />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={1}>
            {fileNames.join(", ") || "Scanned contract"}
          </Text>
          <Text variant="caption" color="quiet">
            {joinDetails(
              pageCount > 0 && formatQuantity(pageCount, "page"),
              isPartlyRead && `Only the first ${MAX_RECOGNIZED_PAGES} pages are read`,
              "Attached when you save",
            )}
          </Text>
        </View>
        <IconButton icon="x" label="Remove contract" onPress={onRemove} />
      </View>
      <ReadingStatus attachment={attachment} onRetry={onRetry} />
    </Card>
  );
}
