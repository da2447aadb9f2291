import { type ReactNode, useEffect, useState } from "react";
import { Image, type ImageStyle, type LayoutRectangle, Platform, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { useServices } from "@/context/AppContext";
import type { ContractFile, Rotation } from "@/types/contractFile";

import { FAILURE_MESSAGES } from "./contractText";

/** Android throws when it draws a bitmap over 100 MB, at 4 bytes per pixel. */
const MAX_FULL_SIZE_PIXELS = 20_000_000;
const DECODING_MESSAGE = "This image can't be shown here. Share it to open it in another app.";

/** Returns the style of an image that fills `frame` once it is rotated. */
function getRotatedStyle(frame: LayoutRectangle, rotationDeg: Rotation = 0): ImageStyle {
  const isSideways = rotationDeg % 180 !== 0;
  return {
    width: isSideways ? frame.height : frame.width,
    height: isSideways ? frame.width : frame.height,
    transform: [{ rotate: `${rotationDeg}deg` }],
  };
}

interface Props {
  file: ContractFile;
  isThumbnail?: boolean;
}

/** Fills its parent with the stored image. */
export function ContractImage({ file, isThumbnail }: Props): ReactNode {
  const { fileStore } = useServices();
  const [uri, setUri] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [pageResizeMethod, setPageResizeMethod] = useState<"scale" | "none">("scale");

  useEffect(() => {
    const reportMissingFile = (): void => setErrorMessage(FAILURE_MESSAGES.missingFile);
    fileStore
      .getFileUri(file.uri)
      .then((fileUri) => (fileUri ? setUri(fileUri) : reportMissingFile()), reportMissingFile);
  }, [file.uri, fileStore]);

  // Except under "none", Android decodes at about 2,048 px, which blurs a zoomed page.
  useEffect(() => {
    if (uri === undefined || isThumbnail || Platform.OS !== "android") return;
    Image.getSize(uri, (width, height) =>
      setPageResizeMethod(width * height <= MAX_FULL_SIZE_PIXELS ? "none" : "scale"),
    );
  }, [isThumbnail, uri]);

  if (errorMessage !== undefined) {
    return isThumbnail ? (
      <Icon name="image" size={22} color="soft" />
    ) : (
      <EmptyState icon="image" title="No picture to show" message={errorMessage} />
    );
  }

  return (
    <View
      className="absolute inset-0 items-center justify-center"
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      {uri !== undefined && frame && (
        <Image
          accessible={!isThumbnail}
          aria-label={isThumbnail ? undefined : "The contract page"}
          source={{ uri }}
          resizeMode={isThumbnail ? "cover" : "contain"}
          resizeMethod={isThumbnail ? "resize" : pageResizeMethod}
          style={getRotatedStyle(frame, file.rotationDeg)}
          onError={() => setErrorMessage(DECODING_MESSAGE)}
        />
      )}
    </View>
  );
}
