import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

/** Titles do not scroll, so they grow less than body text. The `web:` classes set the same cap. */
const MAX_TITLE_SCALE = 1.5;

const VARIANT_CLASSES = {
  display: "font-display text-display web:text-[min(1.875rem,45px)] web:leading-[1.27]",
  title: "font-display text-title web:text-[min(1.4375rem,34.5px)] web:leading-[1.3]",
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
      maxFontSizeMultiplier={
        variant === "display" || variant === "title" ? MAX_TITLE_SCALE : undefined
      }
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...props}
    />
  );
}

/** A run inside a `Text` that inherits its style. */
export const Span = NativeText;
