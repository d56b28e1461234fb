/** R7KD42MX as "R7KD 42MX". */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}

/** Makes a screen reader say each character. */
export function spellCode(code: string): string {
  return code.split('').join(' ');
}
