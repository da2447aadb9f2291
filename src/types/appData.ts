import type { Adjustment } from "./adjustment";
import type { BalanceCheck } from "./balanceCheck";
import type { ContractFile } from "./contractFile";
import type { Pass } from "./pass";
import type { PlanScenario } from "./planScenario";
import type { LocalDateTime, UtcTimestamp } from "./primitives";
import type { Session } from "./session";
import type { Settings } from "./settings";

/**
 * One pass with every record under it. Immutable: an update keeps the references of what it does
 * not change, which the repository and the memoized selectors rely on. Array order has no meaning.
 */
export interface PassLedger {
  readonly pass: Pass;
  readonly sessions: readonly Session[];
  readonly balanceChecks: readonly BalanceCheck[];
  readonly adjustments: readonly Adjustment[];
  readonly planScenarios: readonly PlanScenario[];
  readonly contractFiles: readonly ContractFile[];
}

export interface AppData {
  /** Keyed by pass id. */
  readonly ledgers: ReadonlyMap<string, PassLedger>;
  readonly settings: Settings;
}

/** The impure inputs of a write, captured once when the write leaves the queue. */
export interface WriteContext {
  readonly now: LocalDateTime;
  readonly nowUtc: UtcTimestamp;
  readonly createId: () => string;
}

export interface UpdateContext extends WriteContext {
  /** The value to store for a time left at "now". Strictly after the pass's previous stamp. */
  readonly stamp: LocalDateTime;
}

/** A pure change to one ledger. Returns `ledger` itself when nothing changes. */
export type LedgerUpdate = (ledger: PassLedger, context: UpdateContext) => PassLedger;
