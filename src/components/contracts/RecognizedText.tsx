import sortedIndexBy from "lodash/sortedIndexBy";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { splitIntoBlocks, type TextCell } from "@/utils/textBlocks";
import type { TextRange } from "@/utils/textSearch";

import { HighlightedCell, type HighlightProps } from "./HighlightedCell";

/** A stable reference, so that cells without matches skip rendering. */
const NO_MATCHES: readonly TextRange[] = [];

/** Uses binary search, because one letter matches thousands of times in a long PDF. */
function getOverlappingMatches(
  matches: readonly TextRange[],
  cell: TextCell,
): readonly TextRange[] {
  const firstIndex = sortedIndexBy(matches, { ...cell, end: cell.start + 1 }, "end");
  const endIndex = sortedIndexBy(matches, { ...cell, start: cell.end }, "start");
  return firstIndex < endIndex ? matches.slice(firstIndex, endIndex) : NO_MATCHES;
}

interface Props extends HighlightProps {
  text: string;
}

export function RecognizedText({ text, matches, currentMatch, onRevealMatch }: Props): ReactNode {
  const blocks = useMemo(() => splitIntoBlocks(text), [text]);

  function renderCell(cell: TextCell): ReactNode {
    const cellMatches = getOverlappingMatches(matches, cell);
    return (
      <HighlightedCell
        key={cell.start}
        cell={cell}
        matches={cellMatches}
        currentMatch={cellMatches.find((match) => match === currentMatch)}
        onRevealMatch={onRevealMatch}
      />
    );
  }

  return (
    <View testID="contract-text" className="gap-2">
      {blocks.map(({ start, cells }) => (
        <View key={start} className="flex-row flex-wrap gap-x-3 gap-y-2">
          {cells.map(renderCell)}
        </View>
      ))}
    </View>
  );
}
