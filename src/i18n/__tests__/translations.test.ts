import { en } from "@/src/i18n/en";
import { fr } from "@/src/i18n/fr";

const flattenEntries = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );

/** Leaves out `count`, which a singular form may spell as a word. */
const listPlaceholders = (text) =>
  [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== "count").sort();

const mapPlaceholdersByKey = (tree) =>
  Object.fromEntries(flattenEntries(tree).map(([key, text]) => [key, listPlaceholders(text)]));

it("has the same keys and placeholders in French as in English", () => {
  expect(mapPlaceholdersByKey(fr)).toEqual(mapPlaceholdersByKey(en));
});

it("has no breakable space beside French punctuation", () => {
  expect(flattenEntries(fr).filter(([, text]) => / [?!:;»%]|« /.test(text))).toEqual([]);
});

it("uses typographic apostrophes", () => {
  expect(flattenEntries({ en, fr }).filter(([, text]) => text.includes("'"))).toEqual([]);
});
