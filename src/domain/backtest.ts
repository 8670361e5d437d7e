import { groupBy } from '../utils/groupBy';
import type { Band } from './band';
import { sumCounts } from './counts';
import type { FirstInningResult } from './firstInning';
import { roundHalfUp } from './rounding';
import { NO_GAMES, type Tally, tallyOf } from './tally';

/** What the app would have said of a past game, and what happened. */
export interface PastCall {
    season: number;
    band: Band;
    /** Null in a season whose previous one is not to hand. */
    chance: number | null;
    result: FirstInningResult;
}

type ChanceCall = PastCall & { chance: number };

export interface SeasonRecord {
    season: number;
    bands: Record<Band, Tally>;
}

/** Games that were given about the same chance, with the mean of it. */
export interface ChanceGroup extends Tally {
    chance: number;
}

export interface TrackRecord {
    /** Oldest first. */
    seasons: SeasonRecord[];
    chance: { games: number; brier: number | null; groups: ChanceGroup[] };
}

// Retrosheet asks for these exact words wherever figures drawn from its data are shown.
export const RETROSHEET_NOTICE =
    'The information used here was obtained free of charge from and is copyrighted by Retrosheet. ' +
    'Interested parties may contact Retrosheet at "www.retrosheet.org".';

// Nine chances in ten lie between 44% and 55%.
const CHANCE_GROUP_LIMITS = [0.45, 0.48, 0.52, 0.55, 1];
const PLACES = 4;

function mean(values: number[]): number {
    return roundHalfUp(values.reduce((total, value) => total + value, 0) / values.length, PLACES);
}

function tally(calls: PastCall[]): Tally {
    return tallyOf(calls.map(({ result }) => result));
}

function seasonRecord(season: number, calls: PastCall[]): SeasonRecord {
    const of = (band: Band): Tally => tally(calls.filter((call) => call.band === band));
    return { season, bands: { strong: of('strong'), neutral: of('neutral'), fade: of('fade') } };
}

function chanceRecord(calls: ChanceCall[]): TrackRecord['chance'] {
    const squaredErrors = calls.map(({ chance, result }) => (chance - Number(result === 'noRun')) ** 2);
    const alike = groupBy(calls, ({ chance }) => CHANCE_GROUP_LIMITS.find((limit) => chance < limit));
    const groups = [...alike.values()].map((group) => ({ chance: mean(group.map(({ chance }) => chance)), ...tally(group) }));
    return {
        games: calls.length,
        brier: calls.length > 0 ? mean(squaredErrors) : null,
        groups: groups.sort((a, b) => a.chance - b.chance),
    };
}

/** Takes the calls oldest season first. */
export function trackRecordOf(calls: PastCall[]): TrackRecord {
    return {
        seasons: [...groupBy(calls, ({ season }) => season)].map(([season, own]) => seasonRecord(season, own)),
        chance: chanceRecord(calls.filter((call): call is ChanceCall => call.chance !== null)),
    };
}

export function bandTally({ seasons }: TrackRecord, band: Band): Tally {
    const tallies = seasons.map(({ bands }) => bands[band]);
    return sumCounts(NO_GAMES, tallies);
}
