import escape from "lodash/escape";

/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

type Interpolation = string | Markup | readonly Markup[] | false | undefined;

function toSource(value: Interpolation): string {
  if (!value) return "";
  if (typeof value === "string") return escape(value);
  return "source" in value ? value.source : value.map(toSource).join("");
}

/** A template tag that escapes every interpolated string and omits `false` and `undefined`. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: strings.map((text, index) => text + toSource(values[index])).join("") };
}
