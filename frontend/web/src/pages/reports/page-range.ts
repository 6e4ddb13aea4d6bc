export const PAGE_SIZE = 50;

export function getPageRange(pageNumber: number): { limit: number; offset: number } {
  return { limit: PAGE_SIZE, offset: (pageNumber - 1) * PAGE_SIZE };
}
