import { useEffect, useRef, useState } from "react";

import { useFormatter } from "@/context/AppContext";
import type { ContractFindings } from "@/ledger/extraction/findings";

import { applyTerm } from "./applyTerm";
import { createFills, type FieldName, type Fills, mergeFillValues } from "./contractFills";
import type { PassFormHandle } from "./passFormSchema";
import type { PassFormValues } from "./passFormValues";

interface ContractFills {
  /** What the attached contract has filled in. */
  fills: Fills | undefined;
  applyFindings(findings: ContractFindings): void;
  /** Leaves the filled values in the form. */
  clearFills(): void;
}

export function useContractFills(
  form: PassFormHandle,
  defaultValues: PassFormValues,
): ContractFills {
  const { locale } = useFormatter();
  const [fills, setFills] = useState<Fills>();
  // `dirtyFields` would miss a choice that equals the default, such as pressing "PT".
  const editedNames = useRef(new Set<FieldName>());

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, type }) {
          if (type === "change") editedNames.current.add(name as FieldName);
        },
      }),
    [form],
  );

  function applyFindings(findings: ContractFindings): void {
    const snapshot = { values: form.getValues(), defaultValues, editedNames: editedNames.current };
    const nextFills = createFills(findings, snapshot, locale.decimalSeparator);
    for (const [key, value] of Object.entries(mergeFillValues(nextFills))) {
      const name = key as FieldName;
      if (value === snapshot.values[name]) continue;
      form.setValue(name, value, { shouldDirty: true });
      form.clearErrors(name);
      editedNames.current.delete(name);
    }
    applyTerm(form);
    setFills(nextFills);
  }

  return { fills, applyFindings, clearFills: () => setFills(undefined) };
}
