// Extracts the catalogue's brand glyphs from simple-icons, whose full index is too large to bundle.
import { readFileSync, writeFileSync } from "node:fs";

import { CATALOGUE } from "@/libs/catalogue/entries";
import { isGenericGlyphName } from "@/libs/catalogue/generic-glyphs";

const OUTPUT_PATH = "libs/catalogue/brand-glyphs.json";

/** A white glyph has a contrast of 3:1 at this relative luminance. */
const MAX_LUMINANCE = 0.3;
/** A darker tile disappears on the dark palette's surface. */
const MIN_LUMINANCE = 0.02;
const NEAR_BLACK_TILE_COLOR = "#38383A";

interface IconMetadata {
  slug: string;
  title: string;
  hex: string;
  license?: unknown;
}

function computeLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map((channel) => (channel / 255) ** 2.2);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeTileColor(hex: string): string {
  let channels = [...Buffer.from(hex, "hex")];
  if (computeLuminance(channels) < MIN_LUMINANCE) return NEAR_BLACK_TILE_COLOR;
  while (computeLuminance(channels) > MAX_LUMINANCE) {
    channels = channels.map((channel) => channel * 0.98);
  }
  return `#${Buffer.from(channels).toString("hex").toUpperCase()}`;
}

function readSvg(slug: string): string {
  return readFileSync(require.resolve(`simple-icons/icons/${slug}.svg`), "utf8");
}

const allMetadata: IconMetadata[] = JSON.parse(
  readFileSync(require.resolve("simple-icons/icons.json"), "utf8"),
);
const slugs = new Set(
  CATALOGUE.map(({ icon }) => icon).filter((icon) => !isGenericGlyphName(icon)),
);

const glyphs = [...slugs].sort().map((slug) => {
  const metadata = allMetadata.find((candidate) => candidate.slug === slug);
  if (!metadata) throw new Error(`slug ${slug} is not in simple-icons`);
  if (metadata.license) throw new Error(`slug ${slug} has its own licence; use a generic glyph`);
  const path = / d="([^"]+)"/.exec(readSvg(slug))?.[1];
  return [slug, { title: metadata.title, color: computeTileColor(metadata.hex), path }];
});

writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
console.log(`Wrote ${glyphs.length} glyphs to ${OUTPUT_PATH}.`);
