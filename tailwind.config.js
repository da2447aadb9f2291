const palette = require("./src/data/palette.json");

module.exports = {
  content: { relative: true, files: ["./app/**/*.tsx", "./src/components/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  // NativeWind's web runtime throws under "media". ThemeView switches the color variables.
  darkMode: "class",
  theme: {
    // One family per weight: Android replaces a synthesized bold with the system face.
    // Phones use the first family only; browsers use the rest for missing glyphs.
    fontFamily: {
      display: ["Fraunces_600SemiBold", "Georgia", "serif"],
      body: ["HankenGrotesk_400Regular", "system-ui", "sans-serif"],
      emphasis: ["HankenGrotesk_600SemiBold", "system-ui", "sans-serif"],
      figure: ["JetBrainsMono_600SemiBold", "monospace"],
    },
    // Sizes are in rem so that they follow the browser's text size setting.
    fontSize: {
      label: ["0.6875rem", "1rem"],
      caption: ["0.8125rem", "1.125rem"],
      body: ["0.9375rem", "1.3125rem"],
      input: "1rem",
      heading: ["1.1875rem", "1.5625rem"],
      title: ["1.4375rem", "1.875rem"],
      display: ["1.875rem", "2.375rem"],
    },
    extend: {
      colors: {
        ...Object.fromEntries(
          Object.keys(palette.light).map((token) => [token, `var(--color-${token})`]),
        ),
        // Tailwind's base styles color an empty input with gray-400, which lacks contrast.
        gray: { 400: "var(--color-quiet)" },
      },
      borderRadius: { card: "16px", control: "12px" },
      maxWidth: { column: "600px" },
      keyframes: {
        "double-tap": { "from, to": { visibility: "visible" } },
        "fade-in": { from: { opacity: 0 } },
        "rise-in": { from: { transform: "translateY(8px)" } },
        "slide-in": { from: { transform: "translateY(160px)" } },
      },
      animation: {
        "double-tap": "double-tap 300ms",
        "fade-in": "fade-in 150ms ease-out",
        "rise-in": "rise-in 180ms ease-out",
        "slide-in": "slide-in 220ms cubic-bezier(0.2, 0.8, 0.2, 1)",
      },
      spacing: { touch: "44px", gutter: "16px" },
    },
  },
};
