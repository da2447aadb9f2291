import { buildAdjustment, buildLedger, buildSession, NOW, US_LOCALE } from "@test/builders";
import { buildCheckOn } from "@test/reportBuilders";

import { buildStatement } from "@/ledger/reports/statement";
import type { PassLedger } from "@/types/appData";
import { createFormatter } from "@/utils/formatter";

import { renderStatementHtml } from "./statementHtml";

const formatter = createFormatter(US_LOCALE);

function renderHtml(ledger: PassLedger, includesNotes = false) {
  return renderStatementHtml(buildStatement(ledger, NOW), { formatter, now: NOW, includesNotes });
}

test("markup in any text field is escaped", () => {
  const text = "<b>x</b>";
  const ledger = buildLedger({
    pass: { name: text, centerLabel: text, holderName: text, notes: text },
    sessions: [buildSession({ note: text })],
    adjustments: [buildAdjustment({ note: text })],
  });
  const html = renderHtml(ledger, true);

  expect(html).toContain("<h1>&lt;b&gt;x&lt;/b&gt;</h1>");
  expect(html).not.toContain("<b>");
});

test("notes are left out unless they are included", () => {
  const ledger = buildLedger({
    pass: { notes: "private" },
    sessions: [buildSession({ note: "private" })],
  });

  expect(renderHtml(ledger)).not.toContain("private");
});

test("a period pass has no count figures", () => {
  const ledger = buildLedger({ pass: { kind: "period" }, sessions: [buildSession()] });

  expect(renderHtml(ledger)).not.toMatch(/balance|bookable/i);
});

test("a settled difference and the present one are both dated", () => {
  const balanceChecks = [
    buildCheckOn("2027-01-02", 9),
    buildCheckOn("2027-01-04", 10),
    buildCheckOn("2027-01-06", 8),
  ];

  expect(renderHtml(buildLedger({ balanceChecks }))).toContain(
    "They first parted between Jan 1, 2027 and Jan 2, 2027. That was settled on Jan 4, 2027. " +
      "The present difference began between Jan 4, 2027 and Jan 6, 2027.",
  );
});
