/** Renders every icon and splash image from one drawing of the punch strip. */
import { chromium } from "@playwright/test";

import { findChromium } from "../e2e/support/chromium";
import palette from "../src/data/palette.json";

const { light, dark } = palette;
const ON_DARK = { ink: dark.strong, ring: dark.good };
const ON_LIGHT = { ink: light.strong, ring: light.good };
const WHITE = { ink: "#fff", ring: "#fff" };
const TILE = { ...ON_DARK, background: light.strong };

/** `scale` is the mark's width as a fraction of the image. */
const IMAGES = [
  { path: "assets/icon.png", size: 1024, scale: 0.68, ...TILE },
  // Android masks an adaptive icon to a circle of 61% of its width.
  { path: "assets/icon-adaptive.png", size: 1024, scale: 0.46, ...ON_DARK },
  { path: "assets/icon-monochrome.png", size: 1024, scale: 0.46, ...WHITE },
  { path: "assets/icon-notification.png", size: 96, scale: 0.94, ...WHITE },
  { path: "assets/splash-light.png", size: 1024, scale: 0.6, ...ON_LIGHT },
  { path: "assets/splash-dark.png", size: 1024, scale: 0.6, ...ON_DARK },
  { path: "assets/favicon.png", size: 96, scale: 0.78, cornerRadius: 22, ...TILE },
  { path: "public/icons/icon-192.png", size: 192, scale: 0.64, ...TILE },
  { path: "public/icons/icon-512.png", size: 512, scale: 0.64, ...TILE },
];

function drawMark({ scale, ink, ring, background = "none", cornerRadius = 0 }) {
  const outline = 'y="24.5" width="22" height="51" rx="11" stroke-width="6"';
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0" fill="none">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${background}" />
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <rect x="3" ${outline} stroke="${ink}" fill="${ink}" />
      <rect x="39" ${outline} stroke="${ink}" />
      <path d="M39 50h22v14.5a11 11 0 0 1-22 0z" fill="${ink}" />
      <rect x="75" ${outline} stroke="${ring}" />
    </g>
  </svg>`;
}

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.size, height: image.size });
    await page.setContent(drawMark(image));
    await page.screenshot({ path: image.path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
