import { renderDocumentHtml } from "@/components/documents/documentHtml";
import type { LabeledValue } from "@/components/documents/documentText";
import { html, type Markup } from "@/components/documents/markup";
import type { RefundEstimate } from "@/ledger/reports/refund";
import type { Formatter } from "@/utils/formatter";

import {
  type CalculationText,
  describeCalculations,
  describeDisclaimer,
  DISCLAIMER_TITLE,
  REFUND_TITLE,
} from "./refundText";

function renderRow({ label, value }: LabeledValue, className = ""): Markup {
  return html`<tr class="${className}">
    <td>${label}</td>
    <td class="number">${value}</td>
  </tr>`;
}

function renderCalculation(calculation: CalculationText): Markup {
  const rows = [
    ...calculation.countSteps.map((step) => renderRow(step)),
    renderRow({ label: "Used", value: calculation.usedCount }, "subtotal"),
    ...calculation.amountSteps.map((step) => renderRow(step)),
    renderRow({ label: "Refund", value: calculation.refund }, "total"),
  ];
  return html`<table>
    <thead>
      <tr>
        <th colspan="2">${calculation.title}</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function renderRefundHtml(estimate: RefundEstimate, formatter: Formatter): string {
  const calculations = describeCalculations(estimate, formatter);
  const message = describeDisclaimer(estimate, formatter);
  return renderDocumentHtml(
    {
      title: REFUND_TITLE,
      summary: estimate.summary,
      figures: calculations.map(({ title, refund }) => ({ label: title, value: refund })),
      body: html`
        <section class="finding"><strong>${DISCLAIMER_TITLE}</strong> ${message}</section>
        <section class="columns">${calculations.map(renderCalculation)}</section>
      `,
    },
    formatter,
  );
}
