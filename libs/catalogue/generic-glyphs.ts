/** Each has a contrast of at least 4.5:1 with a white letter. */
export const TILE_COLORS = {
  Red: "#D7263D",
  Orange: "#C75000",
  Amber: "#A86A00",
  Green: "#23853B",
  Teal: "#0B7F91",
  Blue: "#1769E0",
  Indigo: "#5150C9",
  Purple: "#8044D0",
  Pink: "#CC2A7A",
  Brown: "#87603F",
  Slate: "#56667D",
  Graphite: "#48484A",
};

const { Red, Orange, Amber, Green, Teal, Blue, Indigo, Purple, Pink, Brown, Slate } = TILE_COLORS;

/** Keyed by the glyph's name in Material Design Icons. */
export const GENERIC_GLYPHS = {
  "lightning-bolt": { title: "Lightning", color: "#D18700" },
  fire: { title: "Flame", color: Orange },
  water: { title: "Water", color: Blue },
  wifi: { title: "Wi-Fi", color: Teal },
  cellphone: { title: "Phone", color: Green },
  home: { title: "House", color: Brown },
  bank: { title: "Bank", color: Slate },
  "credit-card": { title: "Card", color: Indigo },
  "shield-check": { title: "Shield", color: Indigo },
  car: { title: "Car", color: Slate },
  train: { title: "Train", color: Red },
  "heart-pulse": { title: "Heart", color: Pink },
  dumbbell: { title: "Dumbbell", color: Purple },
  swim: { title: "Swimmer", color: Teal },
  paw: { title: "Paw", color: Amber },
  "baby-carriage": { title: "Pram", color: Pink },
  school: { title: "School", color: Blue },
  broom: { title: "Broom", color: Teal },
  "hand-heart": { title: "Giving", color: Red },
  cart: { title: "Cart", color: Red },
  "package-variant-closed": { title: "Parcel", color: Orange },
  "food-apple": { title: "Fruit", color: Green },
  coffee: { title: "Cup", color: Brown },
  "television-play": { title: "Television", color: Teal },
  "movie-open": { title: "Film", color: Indigo },
  music: { title: "Music", color: Pink },
  "gamepad-variant": { title: "Game controller", color: Green },
  "book-open-variant": { title: "Book", color: Orange },
  "newspaper-variant": { title: "Newspaper", color: Slate },
  cloud: { title: "Cloud", color: Blue },
  web: { title: "Globe", color: Indigo },
  briefcase: { title: "Briefcase", color: Orange },
  palette: { title: "Palette", color: Red },
  creation: { title: "Sparkles", color: Teal },
};

export type GenericGlyphName = keyof typeof GENERIC_GLYPHS;

export function isGenericGlyphName(icon: string): icon is GenericGlyphName {
  return Object.hasOwn(GENERIC_GLYPHS, icon);
}
