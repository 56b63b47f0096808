import { CATALOGUE } from "../entries";
import { suggestEntries } from "../lookup";
import { resolveTile } from "../tile";

const resolveName = (name, overrides) =>
  resolveTile({ name, icon: null, color: null, ...overrides });

test("every catalogue entry has a glyph", () => {
  expect(CATALOGUE.filter(({ name }) => resolveName(name).type === "letter")).toEqual([]);
});

test("suggests names that start with the query first", () => {
  expect(suggestEntries("PRIME").map(({ name }) => name)).toEqual(["Prime Video", "Amazon Prime"]);
});

test("derives a tile from the longest catalogue name in the item's name", () => {
  expect(resolveName("Sam’s car insurance")).toMatchObject({ glyphName: "car" });
});

test("does not match part of a word", () => {
  expect(resolveName("Gastro club")).toMatchObject({ type: "letter", letter: "G" });
});

test.each(["👩‍👩‍👧", "🇫🇷", "👍🏽"])("keeps %s whole as the first letter", (emoji) => {
  expect(resolveName(`${emoji} plan`).letter).toBe(emoji);
});

test("the user's glyph and colour override the derived ones", () => {
  expect(resolveName("Netflix", { icon: "paw", color: "#123456" })).toEqual({
    type: "generic",
    glyphName: "paw",
    color: "#123456",
  });
});
