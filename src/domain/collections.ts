/** Returns a lookup function that throws for an id that is not in `records`. */
export function createLookupById<Item extends { id: string }>(
  records: Item[],
): (id: string) => Item {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return (id) => {
    const record = recordsById.get(id);
    if (!record) throw new Error(`id ${id} matches none of ${records.length} records`);
    return record;
  };
}
