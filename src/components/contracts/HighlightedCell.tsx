import { Fragment, memo, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";

import { Span, Text } from "@/components/ui/Text";
import type { TextCell } from "@/utils/textBlocks";
import type { TextRange } from "@/utils/textSearch";

export interface HighlightProps {
  matches: readonly TextRange[];
  currentMatch?: TextRange;
  /** `heightRatio` estimates how far down `cell` the current match is, from 0 to 1. */
  onRevealMatch: (cell: View, heightRatio: number) => void;
}

interface Props extends HighlightProps {
  cell: TextCell;
}

export const HighlightedCell = memo(function HighlightedCell({
  cell,
  matches,
  currentMatch,
  onRevealMatch,
}: Props): ReactNode {
  const viewRef = useRef<View>(null);
  // Offsets, unlike the match object, stay equal when another file finishes recognition.
  const { start: matchStart, end: matchEnd } = currentMatch ?? {};

  useEffect(() => {
    if (viewRef.current && matchStart !== undefined && matchStart >= cell.start)
      onRevealMatch(viewRef.current, (matchStart - cell.start) / cell.text.length);
  }, [cell, matchStart, matchEnd, onRevealMatch]);

  // A match can start in an earlier cell or end in a later one.
  function sliceText(start = cell.start, end = cell.end): string {
    return cell.text.substring(start - cell.start, end - cell.start);
  }

  return (
    <View ref={viewRef} className="min-w-[40%] flex-1">
      <Text selectable>
        {matches.map((match, index) => (
          <Fragment key={match.start}>
            {sliceText(matches[index - 1]?.end, match.start)}
            <Span
              testID={match === currentMatch ? "current-match" : "match"}
              className={
                match === currentMatch
                  ? "bg-attention text-page"
                  : "bg-attention-tint text-strong underline"
              }
            >
              {sliceText(match.start, match.end)}
            </Span>
          </Fragment>
        ))}
        {sliceText(matches.at(-1)?.end)}
      </Text>
    </View>
  );
});
