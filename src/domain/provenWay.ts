/**
 * Which of two ways of reading a column its own cells prove, by making sense that way alone: 6/13 proves month first, and
 * 12,50 a decimal comma. Null if no cell proves one, or they disagree.
 */
export function provenWay<Way extends string>(first: Way, second: Way, cells: Record<Way, unknown>[]): Way | null {
    const needsFirst = cells.some((cell) => cell[first] !== null && cell[second] === null);
    const needsSecond = cells.some((cell) => cell[second] !== null && cell[first] === null);
    if (needsFirst === needsSecond) return null;
    return needsFirst ? first : second;
}
