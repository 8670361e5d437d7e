import { millisecondsInHour } from 'date-fns/constants';
import type { Game } from '../../src/domain/game';
import { leagueDayAt } from '../../src/domain/leagueDay';
import type { Pitcher } from '../../src/domain/pitchers';
import type { SeasonCalendar } from '../../src/domain/seasonCalendar';
import { forecastFor } from '../../src/domain/weather';
import type { League } from '../standIns/standInFeeds';
import { windBack } from '../standIns/windBack';
import firstInnings from './firstInnings.json';
import games from './games.json';
import starters from './starters.json';
import startersLastSeason from './startersLastSeason.json';
import teamBatting from './teamBatting.json';
import weather from './weather.json';

const CALENDARS: Record<number, SeasonCalendar> = { 2027: { springStart: '2027-02-19', openingDay: '2027-03-25' } };

// Made up, so that the furthest day shows "Pitcher TBD".
const HOME_STARTER_NOTICE_MS = 48 * millisecondsInHour;

function asListedAt(now: Date, game: Game): Game {
    const isFarOff = Date.parse(game.startTime) - now.getTime() > HOME_STARTER_NOTICE_MS;
    return windBack(isFarOff ? { ...game, homePitcherId: null, pitcherNames: { ...game.pitcherNames, home: null } } : game, now);
}

/** Ten real days, June 12 to 21 of 2026, as they stood at whatever moment the clock gives. */
export function createSampleLeague(now: () => Date): League {
    return {
        games: () => (games as Game[]).map((game) => asListedAt(now(), game)),
        pitchersBefore: (day) => starters.filter(({ morning }) => morning === day).map(({ pitcher }) => pitcher as Pitcher),
        pitchersLastSeason: () => startersLastSeason as Pitcher[],
        teamBatting(season) {
            const known = teamBatting.filter((row) => row.season === season && row.morning <= leagueDayAt(now()));
            return known.filter(({ morning }) => morning === known.at(-1)?.morning).map(({ team }) => team);
        },
        firstInnings() {
            const today = leagueDayAt(now());
            return firstInnings.filter(({ date }) => date < today);
        },
        forecast: (firstPitch) => forecastFor(firstPitch, weather),
        calendar: (season) => CALENDARS[season] ?? { springStart: null, openingDay: null },
    };
}
