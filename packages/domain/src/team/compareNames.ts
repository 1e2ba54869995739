// On Hermes, `localeCompare` builds a new collator for each comparison.
const nameCollator = new Intl.Collator('en', { numeric: true });

/** Orders the names of people or sites, with "Ward 2" before "Ward 10". */
export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}
