// The tests run in Los Angeles time.
import { dayName, localTime, shortDate } from '../formatDates';
import { figure, inningsText, oddsText, opsText, ordinal, signedFigure, speedText, temperatureText } from '../formatNumbers';

it('gives a start in the phone’s zone', () => {
    expect(localTime('2025-06-14T02:10:00Z', '2025-06-13')).toBe('7:10 PM');
});

it('adds the weekday when the start falls on another date there', () => {
    expect(localTime('2025-03-18T06:10:00Z', '2025-03-18')).toBe('Mon 11:10 PM');
});

it('adds the year to a date in another one', () => {
    expect(shortDate('2025-06-01', '2026-06-19')).toBe('Jun 1, 2025');
});

it('names the days around today', () => {
    expect(['17', '18', '19', '20'].map((day) => dayName(`2026-06-${day}`, '2026-06-19'))).toEqual([
        'Wednesday',
        'Yesterday',
        'Today',
        'Tomorrow',
    ]);
});

it('prints two outs as 0.2 innings', () => {
    expect(inningsText(2)).toBe('0.2');
});

it('prints a loss with a true minus and separators', () => {
    expect(figure(-1234567.5, 2)).toBe('−1,234,567.50');
});

it('gives no sign to what rounds to nothing', () => {
    expect([signedFigure(-0.04, 1), signedFigure(0.04, 1)]).toEqual(['0.0', '0.0']);
});

it('prints OPS without a leading zero', () => {
    expect([opsText(0.64), opsText(1.012)]).toEqual(['.640', '1.012']);
});

it('prints odds in either format', () => {
    expect([oddsText(-350, 'american'), oddsText(105, 'american'), oddsText(-350, 'decimal')]).toEqual(['−350', '+105', '1.29']);
});

it('prints ranks', () => {
    expect([1, 2, 3, 4, 11, 12, 13, 21, 22, 30].map(ordinal).join(' ')).toBe('1st 2nd 3rd 4th 11th 12th 13th 21st 22nd 30th');
});

it.each([
    ['imperial', '72°F', '12 mph'],
    ['metric', '22°C', '19 km/h'],
])('prints the weather in %s units', (units, temperature, speed) => {
    expect([temperatureText(22, units), speedText(19.3, units)]).toEqual([temperature, speed]);
});
