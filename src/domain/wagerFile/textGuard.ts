// A spreadsheet runs a cell that starts like a formula, and turns one like "3-1" into a date. An apostrophe in front keeps
// it text. Text that already has apostrophes there gets one more, so that taking one off always gives the original back.
const NEEDS_GUARD = /^'*([=+\-@＝＋－＠]|[\d.$(][\d\s.,:/%$()eE+-]*$)/;

export function guardText(text: string): string {
    return NEEDS_GUARD.test(text) ? `'${text}` : text;
}

export function unguardText(text: string): string {
    return text.startsWith("'") && NEEDS_GUARD.test(text) ? text.slice(1) : text;
}
