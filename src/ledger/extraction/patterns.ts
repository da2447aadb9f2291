/** Returns a pattern that matches any of `alternatives`. Their flags are dropped. */
export function matchAny(...alternatives: RegExp[]): RegExp {
  return new RegExp(alternatives.map(({ source }) => source).join("|"));
}

/**
 * A template tag that embeds each of `parts` as a non-capturing group. Write named groups in the
 * template: Babel removes their names from the `source` of a regular expression literal.
 */
export function compose(template: TemplateStringsArray, ...parts: RegExp[]): RegExp {
  return new RegExp(String.raw(template, ...parts.map(({ source }) => `(?:${source})`)));
}

/** Avoids `matchAll`, which copies `pattern`: not every Hermes version copies its group names. */
export function listMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const globalPattern = new RegExp(pattern.source, "g");
  const matches: RegExpExecArray[] = [];
  for (let match = globalPattern.exec(text); match?.[0]; match = globalPattern.exec(text))
    matches.push(match);
  return matches;
}

export function removeMatches(text: string, pattern: RegExp): string {
  return text.replace(new RegExp(pattern, "g"), "");
}

/** Returns the key of the pattern whose match ends last in `text`. The longer match wins a tie. */
export function findLastLabel<Label extends string>(
  text: string,
  patterns: Record<Label, RegExp>,
): Label | undefined {
  const matches = (Object.keys(patterns) as Label[]).flatMap((label) =>
    listMatches(text, patterns[label]).map((match) => ({
      label,
      start: match.index,
      end: match.index + match[0].length,
    })),
  );
  return matches.sort((a, b) => b.end - a.end || a.start - b.start)[0]?.label;
}
