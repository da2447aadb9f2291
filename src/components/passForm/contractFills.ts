import pick from "lodash/pick";
import pickBy from "lodash/pickBy";

import { CATEGORY_LABELS } from "@/data/labels";
import type { ContractFindings, DateReadings, Finding } from "@/ledger/extraction/findings";
import { type CalendarDate, MAX_NAME_LENGTH } from "@/types/primitives";
import { toInputText } from "@/utils/parseNumber";

import { type PassFormValues, toRuleValues } from "./passFormValues";

export type FieldName = keyof PassFormValues;
export type FillName = keyof ContractFindings | "name";

/** The form values that one finding sets. They are applied together or not at all. */
export interface Fill {
  values: Partial<PassFormValues>;
  /** Absent if the contract does not state the value. */
  sourceLine?: string;
  /** The readings of an ambiguous date, which stays empty until the user picks one. */
  dateOptions?: [CalendarDate, CalendarDate];
}

export type Fills = Partial<Record<FillName, Fill>>;

export interface FormSnapshot {
  values: PassFormValues;
  defaultValues: PassFormValues;
  /** The fields that the user has typed in or chosen a value for. */
  editedNames: ReadonlySet<FieldName>;
}

function toDateFill(
  name: "startDate" | "expiryDate",
  finding: Finding<DateReadings> | undefined,
): Fill {
  const readings = finding?.value;
  // The default date is cleared, so that it cannot be taken for the contract's.
  const date = readings?.length === 1 ? readings[0] : "";
  return {
    values: name === "startDate" ? { startDate: date } : { expiryDate: date, termMonths: null },
    sourceLine: finding?.sourceLine,
    dateOptions: readings?.length === 2 ? readings : undefined,
  };
}

function suggestName(values: PassFormValues, isCategoryKnown: boolean): string {
  const hasCategory = isCategoryKnown && values.category !== "other";
  const subject = hasCategory ? CATEGORY_LABELS[values.category] : values.centerLabel.trim();
  if (subject === "") return "";
  const suffix = ` ${(values.kind === "count" && values.totalCount.trim()) || "pass"}`;
  return [...subject].slice(0, MAX_NAME_LENGTH - suffix.length).join("") + suffix;
}

export function mergeFillValues(fills: Fills): Partial<PassFormValues> {
  return Object.assign({}, ...Object.values(fills).map((fill) => fill.values));
}

/**
 * Converts `findings` into the fills that overwrite nothing the user entered. A field without a
 * finding is reset, so that no value remains from a contract that was read earlier.
 */
export function createFills(
  findings: ContractFindings,
  { values, defaultValues, editedNames }: FormSnapshot,
  decimalSeparator: string,
): Fills {
  function hasUserValue(name: FieldName): boolean {
    return editedNames.has(name) && String(values[name] ?? "").trim() !== "";
  }

  function keepsUserValues(fill: Fill): boolean {
    const hidesCounts = fill.values.kind === "period";
    if (hidesCounts && (hasUserValue("totalCount") || hasUserValue("quotedBalance"))) return false;
    const names = Object.keys(fill.values) as FieldName[];
    return names.every((name) => !hasUserValue(name) || fill.values[name] === values[name]);
  }

  function toFill<Value>(
    finding: Finding<Value> | undefined,
    resetNames: FieldName[],
    toValues: (value: Value) => Partial<PassFormValues>,
  ): Fill {
    if (!finding) return { values: pick(defaultValues, resetNames) };
    return { values: toValues(finding.value), sourceLine: finding.sourceLine };
  }

  const fills: Fills = pickBy(
    {
      category: toFill(findings.category, ["category"], (category) => ({ category })),
      centerLabel: toFill(findings.centerLabel, ["centerLabel"], (centerLabel) => ({
        centerLabel,
      })),
      kind: toFill(findings.kind, ["kind"], (kind) => ({ kind })),
      totalCount: toFill(findings.totalCount, ["totalCount"], (count) => ({
        totalCount: toInputText(count, decimalSeparator),
      })),
      startDate: toDateFill("startDate", findings.startDate),
      expiryDate: toDateFill("expiryDate", findings.expiryDate),
      price: toFill(findings.price, ["amount", "currency"], ({ amount, currency }) => ({
        amount: toInputText(amount, decimalSeparator),
        currency,
      })),
      cancelRule: toFill(findings.cancelRule, ["ruleType"], toRuleValues),
    },
    keepsUserValues,
  );
  if (hasUserValue("name")) return fills;

  const isCategoryKnown = findings.category !== undefined || hasUserValue("category");
  const name = suggestName({ ...values, ...mergeFillValues(fills) }, isCategoryKnown);
  return { ...fills, name: { values: { name } } };
}
