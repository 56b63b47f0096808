// Renders the images in assets/ from the app's mark.
import { chromium } from "@playwright/test";

import { APP_MARK } from "@/components/ui/app-mark-shape";
import { PALETTES } from "@/components/ui/tokens";

import { CHROMIUM_LAUNCH_OPTIONS } from "../node/chromium";

interface IconImage {
  name: string;
  size: number;
  /** The margin around the mark's 100-unit box. A negative one crops it. */
  margin: number;
  /** Null leaves the background transparent. */
  cornerRadius: number | null;
}

const IMAGES: IconImage[] = [
  { name: "icon", size: 1024, margin: -4, cornerRadius: 0 },
  { name: "adaptive-icon", size: 1024, margin: 22, cornerRadius: null },
  { name: "splash-icon", size: 512, margin: 0, cornerRadius: 27 },
  { name: "notification-icon", size: 96, margin: -16, cornerRadius: null },
];

function buildSvg({ margin, cornerRadius }: IconImage): string {
  const { ringPath, ringWidth, dot } = APP_MARK;
  const background =
    cornerRadius === null
      ? ""
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${PALETTES.light.accentFill}"/>`;
  return `<svg style="position: fixed; inset: 0" viewBox="${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}">
    ${background}
    <path d="${ringPath}" fill="none" stroke="white" stroke-width="${ringWidth}" stroke-linecap="round"/>
    <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="white"/>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
    await page.setContent(buildSvg(image));
    await page.screenshot({ path: `assets/${image.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
