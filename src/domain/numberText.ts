// Numbers as people write them, with either decimal mark.
import { provenWay } from './provenWay';

export type DecimalMark = '.' | ',';

const WITH_DECIMAL_POINT = /^[+-]?(\d*|[1-9]\d{0,2}([,\s'’]\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i;

/** Phones and word processors turn a minus into one of several dashes, and some people put a space after a sign. */
export function withPlainSign(text: string): string {
    return text
        .trim()
        .replace(/[−–—‐‑]/g, '-')
        .replace(/^([+-])\s+/, '$1');
}

function readWith(mark: DecimalMark, text: string): number | null {
    const pointed = mark === '.' ? text : text.replace(/[.,]/g, (found) => (found === '.' ? ',' : '.'));
    if (!/\d/.test(pointed) || !WITH_DECIMAL_POINT.test(pointed)) return null;
    const value = Number(pointed.replace(/[,\s'’]/g, ''));
    return Number.isFinite(value) ? value : null;
}

/** The number's value under each decimal mark, or null where it is no number under that mark. */
export function readingsOf(text: string): Record<DecimalMark, number | null> {
    const plain = withPlainSign(text);
    return { '.': readWith('.', plain), ',': readWith(',', plain) };
}

/** The decimal mark that these numbers show they use. Null if none shows it, or they disagree. */
export function decimalMarkOf(texts: string[]): DecimalMark | null {
    return provenWay('.', ',', texts.map(readingsOf));
}
