export function getRequired<Key, Value>(map: Map<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`key ${JSON.stringify(key)} is not in the map`);
  return value;
}

export function indexById<Item extends { id: string }>(records: Item[]): Map<string, Item> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns a lookup function that throws for an id that is not in `records`. */
export function createLookupById<Item extends { id: string }>(
  records: Item[],
): (id: string) => Item {
  const recordsById = indexById(records);
  return (id) => getRequired(recordsById, id);
}

export function getOrInsert<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: (key: Key) => Value,
): Value {
  const storedValue = map.get(key);
  if (storedValue !== undefined) return storedValue;
  const value = createValue(key);
  map.set(key, value);
  return value;
}

/** For a file's repeated values: yup and luxon are too slow to run once an attempt. */
export function memoize<Input, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new Map<Input, Output>();
  return (input) => getOrInsert(outputs, input, compute);
}

export type Group<Item> = [Item, ...Item[]];

/** The groups, and the items in each, are in order of first occurrence. */
export function groupBy<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Group<Item>> {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
