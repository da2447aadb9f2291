import { type ReactNode, useCallback, useMemo, useRef } from "react";
import { Platform, ScrollView, View } from "react-native";

import type { LedgerProps } from "@/components/pass/createPassRoute";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen, SCROLL_CONTENT_CLASSES } from "@/components/ui/Screen";
import { useContractSearch } from "@/hooks/useContractSearch";
import { sortContractFiles } from "@/ledger/contractOrder";

import { AddContractButtons } from "./AddContractButtons";
import { ContractCard } from "./ContractCard";
import { getFileTitle } from "./contractText";
import { MatchNavigator } from "./MatchNavigator";
import { RecognitionStatus } from "./RecognitionStatus";
import { RecognizedText } from "./RecognizedText";
import { SearchBar } from "./SearchBar";

/** The share of the visible height left above the current match, for the start of its clause. */
const MATCH_MARGIN_RATIO = 0.25;

export function ContractScreen({ ledger: { pass, contractFiles } }: LedgerProps): ReactNode {
  const files = useMemo(() => sortContractFiles(contractFiles), [contractFiles]);
  const search = useContractSearch(files);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const visibleHeight = useRef(0);
  const hasFiles = files.length > 0;

  const revealMatch = useCallback((cell: View, heightRatio: number) => {
    if (!contentRef.current) return;
    const margin = MATCH_MARGIN_RATIO * visibleHeight.current;
    cell.measureLayout(contentRef.current, (_x, y, _width, height) =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, y + height * heightRatio - margin),
      }),
    );
  }, []);

  return (
    <Screen
      title="Contract"
      subtitle={pass.name}
      footer={hasFiles && search.isActive && <MatchNavigator search={search} />}
    >
      {hasFiles && <SearchBar search={search} />}
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        onLayout={(event) => (visibleHeight.current = event.nativeEvent.layout.height)}
        keyboardShouldPersistTaps="handled"
        // react-native-web would also dismiss on the scroll to a match, in the middle of typing.
        keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      >
        <View ref={contentRef} className={SCROLL_CONTENT_CLASSES}>
          {!hasFiles && (
            <EmptyState
              icon="file-text"
              title="No contract yet"
              message="Add it now and find the refund clause in seconds at the front desk. It is read on this device and never uploaded."
            />
          )}
          <AddContractButtons passId={pass.id} />
          {files.map((file) => (
            <ContractCard key={file.id} file={file} title={getFileTitle(file, files)}>
              <RecognitionStatus file={file} />
              {file.ocrText !== undefined && (
                <RecognizedText
                  text={file.ocrText}
                  matches={search.matches.filter((match) => match.fileId === file.id)}
                  currentMatch={search.matches[search.matchIndex]}
                  onRevealMatch={revealMatch}
                />
              )}
            </ContractCard>
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}
