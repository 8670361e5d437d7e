import { windAt, windDirection } from '../wind';

const wind = (cfBearing, windFromDeg) => windAt({ cfBearing }, { windFromDeg, windSpeedKph: 20 });

it.each([0, 360])('points a north wind of %i° south, which with center field due north is straight in', (from) => {
    expect([wind(0, from).fieldAngle, windDirection(wind(0, from))]).toEqual([180, 'in']);
});

it.each([
    [225, 'out'],
    [226, 'cross'],
    [314, 'cross'],
    [315, 'in'],
    [135, 'out'],
    [45, 'in'],
])('calls a wind from %i° "%s" with center field due north', (from, direction) => {
    expect(windDirection(wind(0, from))).toBe(direction);
});

it('measures the angle across north', () => {
    expect(wind(345, 190).fieldAngle).toBe(25);
});
