import sumBy from "lodash/sumBy";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FAILURE_MESSAGES } from "@/components/contracts/contractText";
import { ProgressBar } from "@/components/contracts/ProgressBar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import type { Tone } from "@/components/ui/tones";
import { useFormatter } from "@/context/AppContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { MAX_RECOGNIZED_PAGES } from "@/types/contractFile";
import { joinDetails } from "@/utils/formatter";

import type { Attachment } from "./useAttachment";

interface Status {
  tone: Tone;
  title: string;
  message: string;
}

function getStatus({ progress, failure, findings }: Attachment): Status {
  if (progress !== undefined)
    return { tone: "neutral", title: "Reading the contract…", message: "You can keep typing." };
  if (failure) {
    const title = findings ? "Part of it couldn't be read." : "Nothing was filled in.";
    return { tone: "attention", title, message: FAILURE_MESSAGES[failure] };
  }
  return findings
    ? { tone: "good", title: "Filled in.", message: "Check each field before you save." }
    : { tone: "attention", title: "No pass details were found.", message: "Enter them below." };
}

interface Props {
  attachment: Attachment;
  onRetry: () => void;
  onRemove: () => void;
}

export function AttachmentCard({ attachment, onRetry, onRemove }: Props): ReactNode {
  const { drafts, progress, failure } = attachment;
  const { formatQuantity } = useFormatter();
  const status = getStatus(attachment);
  useAnnouncement(`${status.title} ${status.message}`);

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
      <View role="status">
        <Notice {...status}>
          {progress !== undefined && (
            <ProgressBar label="Reading the contract" progress={progress} />
          )}
          {failure && <Button isCompact label="Retry" onPress={onRetry} />}
        </Notice>
      </View>
    </Card>
  );
}
