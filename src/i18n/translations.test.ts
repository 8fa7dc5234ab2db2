import * as en from "./en";
import * as tr from "./tr";

/** Replaces each text with the sorted names of the values that it interpolates. */
function extractPlaceholders(translations: object): unknown {
  const json = JSON.stringify({ ...translations }, (_key, value: unknown) =>
    typeof value === "string"
      ? [...new Set(value.match(/(?<={{)(?!count\b)\w+/g))].sort().join()
      : value,
  );
  return JSON.parse(json);
}

it("interpolates the same values in Turkish and English", () => {
  expect(extractPlaceholders(tr)).toEqual(extractPlaceholders(en));
});
