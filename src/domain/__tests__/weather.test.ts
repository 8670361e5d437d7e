import { aGame, VENUE } from '../../../test/builders';
import { firstPitchOf } from '../weather';

it.each([
    ['2026-06-19T23:10:00Z', '2026-06-19T23:00:00.000Z'],
    ['2026-06-19T23:40:00Z', '2026-06-20T00:00:00.000Z'],
])('forecasts a start at %s for the nearest hour', (startTime, hour) => {
    expect(firstPitchOf(aGame({ startTime }), []).hour).toBe(hour);
});

it('takes a second game with no set time as three and a half hours after the first', () => {
    const first = aGame({ gameNumber: 1, startTime: '2026-06-19T16:35:00Z' });
    const second = aGame({ gameNumber: 2, startTime: '2026-06-19T16:40:00Z', startTimeSet: false });
    expect(firstPitchOf(second, [first, second]).hour).toBe('2026-06-19T20:00:00.000Z');
});

it.each([
    ['with no set time', { startTimeSet: false }],
    ['in a dome', { venueId: VENUE.dome }],
    ['under a closed roof', { venueId: VENUE.retractable, announcedRoof: 'closed' }],
    ['at an unknown park', { venueId: 9999 }],
])('needs no forecast for a game %s', (_name, changes) => {
    expect(firstPitchOf(aGame(changes), [])).toBeNull();
});

it('has a forecast ready for a roof that may yet open', () => {
    expect(firstPitchOf(aGame({ venueId: VENUE.retractable }), []).park.name).toBe('Daikin Park');
});
