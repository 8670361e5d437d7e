import { isWithinReach, lastDayOf, leagueDayAt, seasonMonthsThrough, shiftDay } from '../leagueDay';
import { comingSeason } from '../seasonCalendar';

it.each([
    ['2026-05-06T00:30:00Z', '2026-05-05'],
    ['2026-05-06T09:59:59Z', '2026-05-05'],
    ['2026-05-06T10:00:00Z', '2026-05-06'],
])('at %s the league’s day is %s', (moment, day) => {
    expect(leagueDayAt(moment)).toBe(day);
});

it('steps over a change of the clocks', () => {
    expect(shiftDay('2026-11-01', 1)).toBe('2026-11-02');
});

it.each([
    ['2026-06-11', false],
    ['2026-06-12', true],
    ['2026-06-21', true],
    ['2026-06-22', false],
    ['2026-06-19T01:00', false],
    ['soon', false],
])('from June 19, whether the arrows reach %s is %s', (day, reached) => {
    expect(isWithinReach(day, '2026-06-19')).toBe(reached);
});

it.each([
    ['2027-01-07', 0],
    ['2026-03-28', 1],
    ['2026-06-19', 4],
    ['2026-12-01', 8],
])('by %s a season has had %i months', (day, count) => {
    expect(seasonMonthsThrough(day)).toHaveLength(count);
});

it('ends June on the 30th', () => {
    expect(lastDayOf('2026-06')).toBe('2026-06-30');
});

it.each([
    ['2026-10-31', 2026],
    ['2026-11-01', 2027],
    ['2027-01-07', 2027],
])('on %s looks to the calendar of %i', (day, season) => {
    expect(comingSeason(day)).toBe(season);
});
