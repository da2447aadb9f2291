import memoize from "lodash/memoize";
import { useDeferredValue, useMemo, useState } from "react";

import type { ClauseTopic } from "@/data/clauseTopics";
import type { ContractFile } from "@/types/contractFile";
import { createSearchIndex, findMatches, type TextRange } from "@/utils/textSearch";

export interface ContractMatch extends TextRange {
  fileId: string;
}

export interface ContractSearch {
  /** The typed text, or the selected topic. */
  query: string | ClauseTopic;
  setQuery(query: string | ClauseTopic): void;
  isActive: boolean;
  /** In reading order across all files. */
  matches: readonly ContractMatch[];
  matchIndex: number;
  /** Wraps around at both ends. */
  moveMatch(step: 1 | -1): void;
}

export function useContractSearch(files: readonly ContractFile[]): ContractSearch {
  const [query, setQuery] = useState<ContractSearch["query"]>("");
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [getSearchIndex] = useState(() => memoize(createSearchIndex));
  // Highlighting a long document must not delay typing.
  const deferredQuery = useDeferredValue(query);
  const isActive = typeof deferredQuery !== "string" || deferredQuery.trim() !== "";

  const matches = useMemo(() => {
    if (!isActive) return [];
    const terms = typeof deferredQuery === "string" ? [deferredQuery] : deferredQuery.terms;
    return files.flatMap(({ id, ocrText = "" }) =>
      findMatches(getSearchIndex(ocrText), terms).map((range) => ({ ...range, fileId: id })),
    );
  }, [deferredQuery, files, getSearchIndex, isActive]);
  const matchIndex = requestedIndex < matches.length ? requestedIndex : 0;

  return {
    query,
    isActive,
    matches,
    matchIndex,
    setQuery(nextQuery) {
      setQuery(nextQuery);
      setRequestedIndex(0);
    },
    moveMatch(step) {
      if (matches.length > 0)
        setRequestedIndex((matchIndex + step + matches.length) % matches.length);
    },
  };
}
