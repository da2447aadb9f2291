import { html } from "./markup";

/**
 * Uses system fonts, because the phones' print engines cannot load the app's. Uses borders instead
 * of backgrounds, which printers omit by default.
 */
export const DOCUMENT_STYLES = html`<style>
  @page {
    margin: 16mm 16mm 18mm;
    @bottom-right {
      content: "Page " counter(page) " of " counter(pages);
      font:
        8pt "Helvetica Neue",
        Roboto,
        Arial,
        sans-serif;
      color: #5c594f;
    }
  }
  * {
    margin: 0;
    padding: 0;
    box-sizing: border-box;
  }
  body {
    font:
      9.5pt/1.4 "Helvetica Neue",
      Roboto,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    color: #26241f;
    background: #fff;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }
  h1 {
    margin: 3pt 0 0;
    font:
      600 22pt/1.2 Georgia,
      "Noto Serif",
      serif;
  }
  h2,
  .label,
  thead th {
    font-size: 7.5pt;
    font-weight: 600;
    letter-spacing: 0.08em;
    text-transform: uppercase;
    color: #5c594f;
  }
  header {
    padding-bottom: 9pt;
    border-bottom: 1.5pt solid;
  }
  header .label {
    display: flex;
    justify-content: space-between;
  }
  section {
    margin-top: 14pt;
  }
  .terms {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: 8pt 14pt;
  }
  .terms dt,
  .detail,
  footer {
    font-size: 8.5pt;
    font-weight: 400;
    color: #5c594f;
  }
  .note {
    white-space: pre-line;
  }
  .figures {
    display: flex;
    border: 0.75pt solid #8a8577;
    border-radius: 4pt;
  }
  .figures div {
    flex: 1;
    padding: 8pt 11pt;
  }
  .figures div + div {
    border-left: 0.5pt solid #ddd8ce;
  }
  .figures dd {
    font-size: 17pt;
    font-weight: 600;
    line-height: 1.3;
  }
  .finding {
    padding-left: 9pt;
    border-left: 2.5pt solid;
  }
  .columns {
    display: flex;
    gap: 24pt;
  }
  .columns > * {
    flex: 1;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4.5pt 0 4.5pt 12pt;
    border-bottom: 0.5pt solid #ddd8ce;
    text-align: left;
    vertical-align: baseline;
  }
  tr > :first-child {
    padding-left: 0;
  }
  thead th {
    border-bottom: 0.75pt solid #26241f;
    white-space: nowrap;
  }
  thead td {
    border: 0;
    font-weight: 600;
  }
  .date,
  .number {
    width: 1%;
    white-space: nowrap;
  }
  .number {
    padding-left: 16pt;
    text-align: right;
  }
  .emphasized,
  .subtotal,
  .total {
    font-weight: 600;
  }
  .subtotal + tr td {
    padding-top: 14pt;
  }
  .disputed {
    color: #b0342a;
  }
  .total {
    break-before: avoid;
  }
  .total td {
    border-top: 0.75pt solid;
    border-bottom: 2.25pt double;
    font-size: 11pt;
  }
  footer {
    margin-top: 14pt;
    break-inside: avoid;
    break-before: avoid;
  }
</style>`;
