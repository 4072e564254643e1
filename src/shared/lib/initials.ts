const NAME_PARTICLES = new Set(['da', 'das', 'de', 'do', 'dos', 'e']);
const WORD_PATTERN = /[0-9A-Za-zÀ-ÖØ-öø-ž]\S*/g;

/** Returns the first letters of the first two significant words: "Grãos do Cerrado" gives "GC". */
export function extractInitials(name: string): string {
  const words = name.match(WORD_PATTERN) ?? [];
  return words
    .filter((word, index) => index === 0 || !NAME_PARTICLES.has(word.toLowerCase()))
    .slice(0, 2)
    .map((word) => word.charAt(0).toUpperCase())
    .join('');
}
