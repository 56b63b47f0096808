import type { ItemKind } from "../ledger/records";

export interface CatalogueEntry {
  name: string;
  kind: ItemKind;
  category: string;
  /** A key of `GENERIC_GLYPHS`, or a simple-icons slug. */
  icon: string;
}

function buildEntries(
  category: string,
  kind: ItemKind,
  iconsByName: Record<string, string>,
): CatalogueEntry[] {
  return Object.entries(iconsByName).map(([name, icon]) => ({ name, kind, category, icon }));
}

/** After adding a simple-icons slug, run `npm run glyphs:generate`. */
export const CATALOGUE: readonly CatalogueEntry[] = [
  ...buildEntries("Streaming", "subscription", {
    Netflix: "netflix",
    "YouTube Premium": "youtube",
    "Disney+": "movie-open",
    "Prime Video": "television-play",
    "Apple TV": "appletv",
    "HBO Max": "hbomax",
    Hulu: "television-play",
    "Paramount+": "paramountplus",
    Peacock: "television-play",
    Crunchyroll: "crunchyroll",
    MUBI: "mubi",
    DAZN: "dazn",
    "Sky TV": "sky",
    Plex: "plex",
    Twitch: "twitch",
  }),
  ...buildEntries("Music", "subscription", {
    Spotify: "spotify",
    "Apple Music": "applemusic",
    "YouTube Music": "youtubemusic",
    Deezer: "deezer",
    Tidal: "tidal",
    SoundCloud: "soundcloud",
  }),
  ...buildEntries("Games", "subscription", {
    "PlayStation Plus": "playstation",
    "Xbox Game Pass": "gamepad-variant",
    "Nintendo Switch Online": "gamepad-variant",
    "Apple Arcade": "applearcade",
    "EA Play": "ea",
    "Discord Nitro": "discord",
  }),
  ...buildEntries("Storage", "subscription", {
    "iCloud+": "icloud",
    "Google One": "google",
    Dropbox: "dropbox",
    Backblaze: "backblaze",
    OneDrive: "cloud",
  }),
  ...buildEntries("Software", "subscription", {
    "Apple One": "apple",
    Notion: "notion",
    Evernote: "evernote",
    Todoist: "todoist",
    Figma: "figma",
    Canva: "palette",
    GitHub: "github",
    Zoom: "zoom",
    Grammarly: "grammarly",
    ChatGPT: "creation",
    Claude: "claude",
    "1Password": "1password",
    Bitwarden: "bitwarden",
    NordVPN: "nordvpn",
    Proton: "proton",
    Squarespace: "squarespace",
    "Web hosting": "web",
    Domain: "web",
  }),
  ...buildEntries("Software", "license", {
    "Microsoft 365": "briefcase",
    "Adobe Creative Cloud": "palette",
    JetBrains: "jetbrains",
    Antivirus: "shield-check",
  }),
  ...buildEntries("Reading", "subscription", {
    Audible: "audible",
    "Kindle Unlimited": "book-open-variant",
    "New York Times": "newyorktimes",
    "The Guardian": "theguardian",
    Substack: "substack",
    Patreon: "patreon",
    Newspaper: "newspaper-variant",
  }),
  ...buildEntries("Learning", "subscription", {
    Duolingo: "duolingo",
    Coursera: "coursera",
    Udemy: "udemy",
  }),
  ...buildEntries("Health", "subscription", {
    Strava: "strava",
    Peloton: "peloton",
    Headspace: "headspace",
    Fitbit: "fitbit",
  }),
  ...buildEntries("Health", "membership", {
    Gym: "dumbbell",
    Swimming: "swim",
    "Dental plan": "heart-pulse",
  }),
  ...buildEntries("Shopping", "membership", {
    "Amazon Prime": "package-variant-closed",
    Costco: "cart",
    "Uber One": "uber",
    DoorDash: "doordash",
    Deliveroo: "deliveroo",
  }),
  ...buildEntries("Food", "subscription", {
    HelloFresh: "hellofresh",
    "Veg box": "food-apple",
    Coffee: "coffee",
  }),
  ...buildEntries("Utilities", "bill", {
    Electricity: "lightning-bolt",
    Gas: "fire",
    Heating: "fire",
    Water: "water",
    Broadband: "wifi",
    Internet: "wifi",
    Phone: "cellphone",
    "TV licence": "television-play",
    Vodafone: "vodafone",
    Verizon: "verizon",
    "AT&T": "atandt",
  }),
  ...buildEntries("Home", "bill", {
    Rent: "home",
    Mortgage: "home",
    "Council tax": "bank",
    "Property tax": "bank",
    Cleaning: "broom",
    Childcare: "baby-carriage",
    Tuition: "school",
    Loan: "credit-card",
    Donation: "hand-heart",
  }),
  ...buildEntries("Insurance", "bill", {
    Insurance: "shield-check",
    "Home insurance": "shield-check",
    "Health insurance": "heart-pulse",
    "Car insurance": "car",
    "Pet insurance": "paw",
  }),
  ...buildEntries("Transport", "bill", {
    "Car lease": "car",
    Parking: "car",
    "Transit pass": "train",
  }),
];
