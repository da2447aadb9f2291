import { buildLedger, buildSession, NOW, US_LOCALE } from "@test/builders";
import { buildDisputedLedger } from "@test/reportBuilders";
import { parse } from "papaparse";

import { buildStatement } from "@/ledger/reports/statement";
import type { PassLedger } from "@/types/appData";
import { createFormatter } from "@/utils/formatter";

import { renderStatementCsv } from "./statementCsv";

function renderCsv(ledger: PassLedger, { includesNotes = false, languageTag = "en-US" } = {}) {
  const formatter = createFormatter({ ...US_LOCALE, languageTag });
  return renderStatementCsv(buildStatement(ledger, NOW), { formatter, now: NOW, includesNotes });
}

function findRow(csv: string, entryPrefix: string) {
  const { data } = parse<Record<string, string>>(csv, { header: true });
  return data.find((row) => row.Entry?.startsWith(entryPrefix));
}

test("the file starts with a byte order mark", () => {
  expect(renderCsv(buildDisputedLedger())).toMatch(/^\uFEFFDate,/);
});

test.each(["=1+1", "+1", "-1+2", "@SUM(A1)", "=1+1\nsecond line"])(
  "the name %j stays text",
  (name) => {
    expect(findRow(renderCsv(buildLedger({ pass: { name } })), "Pass")?.Details).toBe(`'${name}`);
  },
);

test.each(["<b>x</b>", "개인 PT 10회", 'Mat, "slow"'])("the name %j is unchanged", (name) => {
  expect(findRow(renderCsv(buildLedger({ pass: { name } })), "Pass")?.Details).toBe(name);
});

test.each(["en-US", "sv-SE"])("a deduction is a plain negative number in %s", (languageTag) => {
  const sessions = [buildSession({ date: "2027-01-04", state: "noShow", appliedCount: 0.5 })];

  expect(renderCsv(buildLedger({ sessions }), { languageTag })).toContain(",-0.5,9.5,9.5\r\n");
});

test("a cancellation has its time beside its deadline", () => {
  expect(findRow(renderCsv(buildDisputedLedger()), "Cancelled")).toMatchObject({
    "Session start": "2026-12-24 19:00",
    "Cancellation deadline": "2026-12-23 19:00",
    "Cancelled at": "2026-12-23 16:00",
    Details: expect.stringContaining("3 h before the deadline"),
  });
});

test("a period pass has no count columns", () => {
  const ledger = buildLedger({ pass: { kind: "period" }, sessions: [buildSession()] });

  expect(renderCsv(ledger)).toContain(",Cancelled at\r\n");
});

test.each([false, true])(
  "with includesNotes %s, notes are present accordingly",
  (includesNotes) => {
    const ledger = buildLedger({
      pass: { notes: "private" },
      sessions: [buildSession({ note: "private" })],
    });

    expect(renderCsv(ledger, { includesNotes }).match(/private/g) ?? []).toHaveLength(
      includesNotes ? 2 : 0,
    );
  },
);
