import type { PassSummary } from "@/ledger/summary";
import { getDatePart } from "@/utils/calendar";
import type { Formatter } from "@/utils/formatter";

import { DOCUMENT_STYLES } from "./documentStyles";
import { getDocumentName, type LabeledValue, listPassTerms } from "./documentText";
import { html, type Markup } from "./markup";

interface PassDocument {
  title: string;
  summary: PassSummary;
  /** The main results, shown in a box under the terms. */
  figures: readonly LabeledValue[];
  body: Markup;
  footnote?: string;
}

/** Returns a complete, self-contained HTML page. */
export function renderDocumentHtml(
  { title, summary, figures, body, footnote }: PassDocument,
  formatter: Formatter,
): string {
  const termItems = listPassTerms(summary, formatter).map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  const figureItems = figures.map(
    ({ label, value }) =>
      html`<div>
        <dt class="label">${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${getDocumentName(title, summary)}</title>
        ${DOCUMENT_STYLES}
      </head>
      <body>
        <header>
          <p class="label">
            <span>${title}</span>
            <span>As of ${formatter.formatDate(getDatePart(summary.now))}</span>
          </p>
          <h1>${summary.pass.name}</h1>
        </header>
        <section><dl class="terms">${termItems}</dl></section>
        <section><dl class="figures">${figureItems}</dl></section>
        ${body}
        <footer>Prepared with Punchbook from the member's own records. ${footnote}</footer>
      </body>
    </html>`.source;
}
