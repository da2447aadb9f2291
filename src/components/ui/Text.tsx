import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

const VARIANT_CLASSES = {
  display: "font-display text-display",
  title: "font-display text-title",
  heading: "font-display text-heading",
  body: "font-body text-body",
  bodyStrong: "font-emphasis text-body",
  caption: "font-body text-caption",
  captionStrong: "font-emphasis text-caption",
  label: "font-emphasis text-label uppercase tracking-[1px]",
  figure: "font-figure text-body",
  figureLarge: "font-figure text-title",
};

const COLOR_CLASSES = {
  strong: "text-strong",
  soft: "text-soft",
  quiet: "text-quiet",
  good: "text-good",
  attention: "text-attention",
  problem: "text-problem",
  page: "text-page",
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = "body",
  color = "strong",
  headingLevel,
  className = "",
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      role={headingLevel && "heading"}
      aria-level={headingLevel}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...props}
    />
  );
}

/** A run inside a `Text` that inherits its style. */
export const Span = NativeText;
