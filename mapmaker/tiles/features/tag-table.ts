import type { Tags } from "../../osm/osm-elements";

/** From rows such as `[value, "key=a|b other=c"]`, makes a look-up that gives the value for an element's tags. */
export function tagTable<Value>(rows: [Value, string][]): (tags: Tags) => Value | undefined {
  const byKey = new Map<string, Map<string | undefined, Value>>();
  for (const [result, patterns] of rows) {
    for (const [key, values] of patterns.split(" ").map((pattern) => pattern.split("="))) {
      if (!byKey.has(key)) byKey.set(key, new Map());
      for (const value of values.split("|")) byKey.get(key)!.set(value, result);
    }
  }
  const lookUps = [...byKey];
  return (tags) => {
    for (const [key, byValue] of lookUps) {
      const result = tags[key] === undefined ? undefined : byValue.get(tags[key]);
      if (result !== undefined) return result;
    }
    return undefined;
  };
}

export const isSet = (value: string | undefined) => value !== undefined && value !== "no";
