import brandGlyphs from "./brand-glyphs.json";
import {
  GENERIC_GLYPHS,
  isGenericGlyphName,
  TILE_COLORS,
  type GenericGlyphName,
} from "./generic-glyphs";
import { findEntry } from "./lookup";
import type { Item } from "../ledger/records";

export type TileFields = Pick<Item, "name" | "icon" | "color">;

export type Tile = { color: string } & (
  | { type: "brand"; path: string }
  | { type: "generic"; glyphName: GenericGlyphName }
  | { type: "letter"; letter: string }
);

// A flag, or one code point with its modifiers and joined emoji. Hermes has no `Intl.Segmenter`.
const FIRST_GRAPHEME_PATTERN =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*)/u;

const brandGlyphsBySlug = new Map(Object.entries(brandGlyphs));

export const GLYPH_CHOICES: readonly { icon: string; title: string }[] = [
  { icon: "letter", title: "First letter" },
  ...Object.entries({ ...GENERIC_GLYPHS, ...brandGlyphs }).map(([icon, { title }]) => ({
    icon,
    title,
  })),
];

function buildTile(name: string, icon: string): Tile {
  if (isGenericGlyphName(icon)) {
    return { type: "generic", glyphName: icon, color: GENERIC_GLYPHS[icon].color };
  }
  const brandGlyph = brandGlyphsBySlug.get(icon);
  if (brandGlyph) return { type: "brand", path: brandGlyph.path, color: brandGlyph.color };

  const letter = FIRST_GRAPHEME_PATTERN.exec(name.trim().toUpperCase())?.[0] ?? "";
  const colors = Object.values(TILE_COLORS);
  const codePoint = letter.codePointAt(0);
  return {
    type: "letter",
    letter,
    color: codePoint ? colors[codePoint % colors.length] : TILE_COLORS.Slate,
  };
}

/** Returns the user's choice of glyph and colour, and derives from the name whichever is null. */
export function resolveTile({ name, icon, color }: TileFields): Tile {
  const tile = buildTile(name, icon ?? findEntry(name)?.icon ?? "letter");
  return color !== null && /^#[\da-f]{6}$/i.test(color) ? { ...tile, color } : tile;
}
