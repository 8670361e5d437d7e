type Part = string | null | undefined | false;

/** "Game 1 · 1:10 PM", leaving out the parts that are not there. */
export function dotted(...parts: Part[]): string {
    return parts.filter(Boolean).join(' · ');
}

/** The same for a screen reader, which pauses at a comma. */
export function spoken(...parts: Part[]): string {
    return parts.filter(Boolean).join(', ').replaceAll(' · ', ', ').replaceAll(' @ ', ' at ');
}
