const nameCollator = new Intl.Collator('en', { numeric: true });

/** Also removes NUL, which SQLite treats as the end of a text. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').trim().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Names with equal keys are the same name. SQLite's NOCASE would fold only ASCII letters. */
export function createNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Natural order: "BS 180" precedes "BS 1080". */
export function compareByName(first: { name: string }, second: { name: string }): number {
  return nameCollator.compare(first.name, second.name);
}

/** "1 attempt", "2 attempts". `singularNoun` must have a regular plural. */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
