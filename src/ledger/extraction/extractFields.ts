import truncate from "lodash/truncate";

import { extractCancelRule } from "./cancelRule";
import { extractCategory } from "./category";
import { extractCenter } from "./center";
import { extractCount } from "./count";
import { parseDocument } from "./document";
import type { ContractFindings } from "./findings";
import { extractKind } from "./kind";
import { extractPrice } from "./price";
import { extractTerm } from "./term";

/** About six full pages. It bounds how long extraction blocks the screen. */
const MAX_TEXT_LENGTH = 20_000;

/**
 * Reads the fields of a pass from the recognized text of an English or Korean contract.
 * `preferredCurrency` resolves a symbol that several currencies share.
 */
export function extractFields(recognizedText: string, preferredCurrency: string): ContractFindings {
  const document = parseDocument(
    truncate(recognizedText, { length: MAX_TEXT_LENGTH, separator: "\n", omission: "" }),
  );
  const kind = extractKind(document);
  return {
    centerLabel: extractCenter(document),
    category: extractCategory(document),
    kind,
    totalCount: kind?.value === "count" ? extractCount(document) : undefined,
    ...extractTerm(document),
    price: extractPrice(document, preferredCurrency),
    cancelRule: extractCancelRule(document),
  };
}
