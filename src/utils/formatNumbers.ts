import { decimalFromAmerican, type OddsFormat } from '../domain/odds';
import { NEUTRAL_RUN_FACTOR } from '../domain/parks';
import type { Units } from '../domain/preferences';
import { roundHalfUp } from '../domain/rounding';

const MINUS = '−';
export const NO_FIGURE = '—';

export const KPH_PER_MPH = 1.609344;
const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];

/** With thousands separators and a true minus sign. What rounds to 0 has no sign. */
export function figure(value: number, places = 0): string {
    const size = roundHalfUp(Math.abs(value), places);
    const digits = size.toFixed(places).replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
    return value < 0 && size > 0 ? MINUS + digits : digits;
}

export function signedFigure(value: number, places = 0): string {
    return (roundHalfUp(value, places) > 0 ? '+' : '') + figure(value, places);
}

export function percent(rate: number | null, places = 0): string {
    return rate === null ? NO_FIGURE : `${figure(rate * 100, places)}%`;
}

/** "1 game", "14 games". */
export function counted(count: number, noun: string): string {
    return `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function ordinal(place: number): string {
    const isTeen = place > 10 && place < 20;
    return `${place}${(!isTeen && ORDINAL_ENDINGS[place % 10]) || 'th'}`;
}

export function oddsText(american: number, format: OddsFormat): string {
    if (format === 'decimal') return roundHalfUp(decimalFromAmerican(american), 2).toFixed(2);
    return american > 0 ? `+${american}` : `${MINUS}${-american}`;
}

/** "10 units", "12.50 units". */
export function stakeText(stake: number): string {
    return Number.isInteger(stake) ? counted(stake, 'unit') : `${figure(stake, 2)} units`;
}

/** ".720", as baseball prints it. */
export function opsText(ops: number | null): string {
    return ops === null ? NO_FIGURE : figure(ops, 3).replace(/^0/, '');
}

/** "90.1" is 90 innings and one out. */
export function inningsText(outs: number): string {
    return `${Math.floor(outs / 3)}.${outs % 3}`;
}

/** A run factor of 102 is "1.02×". */
export function multiplierText(runFactor: number): string {
    return `${figure(runFactor / NEUTRAL_RUN_FACTOR, 2)}×`;
}

export function temperatureText(celsius: number, units: Units): string {
    return units === 'metric' ? `${figure(celsius)}°C` : `${figure(celsius * 1.8 + 32)}°F`;
}

export function speedFigure(kph: number, units: Units): string {
    return figure(units === 'metric' ? kph : kph / KPH_PER_MPH);
}

export function speedText(kph: number, units: Units): string {
    return `${speedFigure(kph, units)} ${units === 'metric' ? 'km/h' : 'mph'}`;
}
