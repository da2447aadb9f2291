import sortBy from "lodash/sortBy";
import { useState } from "react";

import { useServices } from "@/context/AppContext";
import { deleteScenario, MAX_SCENARIO_COUNT, saveScenarios } from "@/ledger/planning/planner";
import type { PassLedger } from "@/types/appData";
import type { PlanScenario } from "@/types/planScenario";
import type { CalendarDate } from "@/types/primitives";
import { findById, removeById, upsertById } from "@/utils/records";

import { useLedgerCommit } from "./useLedgerCommit";

interface ScenarioEditor {
  /** The stored scenarios with unsaved edits applied. Never empty. */
  scenarios: readonly PlanScenario[];
  selected: PlanScenario;
  drafts: readonly PlanScenario[];
  canDelete: boolean;
  /** True if a stored scenario has unsaved edits. A new one is only a trial until it is saved. */
  hasUnsavedEdits: boolean;
  selectScenario(scenarioId: string): void;
  addScenario(): void;
  changeSelected(changes: Partial<PlanScenario>): void;
  deleteSelected(): Promise<void>;
  saveDrafts(): Promise<boolean>;
}

export function useScenarios(ledger: PassLedger, today: CalendarDate): ScenarioEditor {
  const passId = ledger.pass.id;
  const { clock, createId } = useServices();
  const { commitUpdate } = useLedgerCommit();

  function createBlankScenario(): PlanScenario {
    return {
      id: createId(),
      passId,
      label: "",
      slots: [],
      fromDate: today,
      createdAt: clock.getUtcTime(),
    };
  }

  const [blankScenario] = useState(createBlankScenario);
  const [drafts, setDrafts] = useState<readonly PlanScenario[]>([]);
  const [selectedId, selectScenario] = useState<string>();

  const isStored = (scenario: PlanScenario): boolean =>
    findById(ledger.planScenarios, scenario.id) !== undefined;
  // An Undo or another tab can fill the last slot while a new draft is open.
  const merged = sortBy(
    upsertById(ledger.planScenarios, drafts),
    (scenario) => scenario.createdAt,
  ).slice(0, MAX_SCENARIO_COUNT);
  const visibleDrafts = drafts.filter((draft) => merged.includes(draft));
  const selected = findById(merged, selectedId) ?? merged[0] ?? blankScenario;

  function putDraft(scenario: PlanScenario): void {
    setDrafts(upsertById(drafts, [scenario]));
    selectScenario(scenario.id);
  }

  return {
    scenarios: merged.length > 0 ? merged : [blankScenario],
    selected,
    drafts: visibleDrafts,
    canDelete: merged.length > 1 || isStored(selected),
    hasUnsavedEdits: drafts.some(isStored),
    selectScenario,
    addScenario: () => putDraft(createBlankScenario()),
    changeSelected: (changes) => putDraft({ ...selected, ...changes }),
    async deleteSelected() {
      const isDeleted =
        !isStored(selected) ||
        (await commitUpdate(
          passId,
          (current) => deleteScenario(current, selected.id),
          "Plan deleted",
        ));
      if (isDeleted) setDrafts(removeById(drafts, [selected.id]));
    },
    async saveDrafts() {
      const isSaved = await commitUpdate(passId, (current) =>
        saveScenarios(current, visibleDrafts),
      );
      if (isSaved) setDrafts([]);
      return isSaved;
    },
  };
}
