import type { Page } from "@playwright/test";
import { buildAppData, buildLedger } from "@test/builders";

import { openApp } from "./storage";

/** Stores one pass with the id `p1`, built from `fields`, and opens `path`. */
export async function openPass(
  page: Page,
  fields: Parameters<typeof buildLedger>[0] = {},
  path = "/pass/p1",
) {
  const ledger = buildLedger({ ...fields, pass: { ...fields.pass, id: "p1" } });
  await openApp(page, { data: buildAppData([ledger]), path });
}
