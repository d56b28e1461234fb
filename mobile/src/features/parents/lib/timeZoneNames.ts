/** America/Argentina/Buenos_Aires as "Buenos Aires". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function normalizeName(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\P{Letter}/gu, '')
    .toLowerCase();
}

/** Ignores case, accents, spaces and punctuation. */
export function filterTimeZones(
  timeZones: string[],
  searchText: string,
): string[] {
  const searchName = normalizeName(searchText);
  return timeZones.filter(name => normalizeName(name).includes(searchName));
}
