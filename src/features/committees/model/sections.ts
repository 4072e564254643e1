export const SECTION_KEYS = ['client', 'photos', 'financial', 'risk', 'documents', 'decision'] as const;

export type SectionKey = (typeof SECTION_KEYS)[number];
export type SectionHeights = Partial<Record<SectionKey, number>>;

// A section becomes the current one when its title is this close to the top of the viewport.
const ACTIVATION_DISTANCE = 96;

/** Sections are stacked without gaps from the top of the content, so an offset is a sum of heights. */
export function computeSectionOffset(heights: SectionHeights, sectionKey: SectionKey): number {
  const precedingKeys = SECTION_KEYS.slice(0, SECTION_KEYS.indexOf(sectionKey));
  return precedingKeys.reduce((offset, key) => offset + (heights[key] ?? 0), 0);
}

export function findSectionAtOffset(heights: SectionHeights, scrollOffset: number): SectionKey {
  const isReached = (key: SectionKey): boolean =>
    computeSectionOffset(heights, key) <= scrollOffset + ACTIVATION_DISTANCE;
  return SECTION_KEYS.findLast(isReached) ?? 'client';
}
