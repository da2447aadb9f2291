import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/context/AppContext";
import { useContractActions } from "@/hooks/useContractActions";
import { type ContractFile, PDF_MIME } from "@/types/contractFile";
import { joinDetails } from "@/utils/formatter";

import { ContractImage } from "./ContractImage";
import { ImageViewer } from "./ImageViewer";

interface Props {
  file: ContractFile;
  title: string;
  children: ReactNode;
}

export function ContractCard({ file, title, children }: Props): ReactNode {
  const { formatQuantity } = useFormatter();
  const { openPdf, deleteFile } = useContractActions(file, title);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const isPdf = file.mime === PDF_MIME;
  const details = joinDetails(
    isPdf ? "PDF" : "Image",
    file.pageCount > 0 && formatQuantity(file.pageCount, "page"),
  );

  return (
    <Card testID="contract-file">
      <View className="flex-row items-center pr-[6px]">
        <Pressable
          role="button"
          aria-label={`Open ${title}, ${details}`}
          onPress={() => (isPdf ? openPdf() : setIsViewerOpen(true))}
          className="flex-1 flex-row items-center gap-[12px] rounded-card py-[12px] pl-gutter active:opacity-60"
        >
          <View className="h-[64px] w-[48px] items-center justify-center overflow-hidden rounded-[6px] bg-well">
            {isPdf ? (
              <Icon name="file-text" size={22} color="soft" />
            ) : (
              <ContractImage isThumbnail file={file} />
            )}
          </View>
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="quiet">
              {details}
            </Text>
          </View>
        </Pressable>
        <IconButton icon="trash-2" label={`Delete ${title}`} onPress={deleteFile} />
      </View>
      <View className="gap-3 border-t border-divider p-gutter">{children}</View>
      {isViewerOpen && (
        <ImageViewer file={file} title={title} onClose={() => setIsViewerOpen(false)} />
      )}
    </Card>
  );
}
