import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { PastCall } from '../../src/domain/backtest';
import { type ChanceInputs, chanceOf } from '../../src/domain/chance';
import { NEUTRAL_RUN_FACTOR } from '../../src/domain/parks';
import { NO_PITCHING, type PitchingLine, pitchingRates } from '../../src/domain/pitchers';
import { scoreGame } from '../../src/domain/score';
import { bySide } from '../../src/domain/sides';
import { KPH_PER_MPH } from '../../src/utils/formatNumbers';
import { groupBy } from '../../src/utils/groupBy';
import { RunningTotals } from './runningTotals';
import { type GameRecord, type PitcherRecord, readSeason, type SeasonTables } from './tables';

interface Season {
    year: number;
    totals: RunningTotals;
    lastSeason: RunningTotals | undefined;
    pitchers: Map<number, PitcherRecord>;
    runFactors: Map<number, number>;
}

// The tables give the wind as words such as "out_cf", which need no bearing and so serve former parks too.
const FIELD_ANGLES: Record<string, number> = { out: 0, in: 180 };
const ACROSS = 90;

function weatherOf({ sky, temp_f, wind_mph, wind_dir }: GameRecord): Pick<ChanceInputs, 'weather' | 'wind'> {
    if (sky === 'dome') return { weather: null, wind: null };
    return {
        weather: temp_f === null ? null : { tempC: (temp_f - 32) / 1.8 },
        wind: { speedKph: (wind_mph ?? 0) * KPH_PER_MPH, fieldAngle: FIELD_ANGLES[wind_dir.replace(/_.*/, '')] ?? ACROSS },
    };
}

function lastSeasonLine(pitcher: PitcherRecord | undefined): PitchingLine {
    if (!pitcher) return NO_PITCHING;
    return {
        outs: pitcher.prev_outs,
        earnedRuns: pitcher.prev_er,
        hits: pitcher.prev_h,
        walks: pitcher.prev_bb,
        strikeouts: pitcher.prev_so,
        homeRuns: pitcher.prev_hr,
        battersFaced: pitcher.prev_bf,
    };
}

function callGame(game: GameRecord, { year, totals, lastSeason, pitchers, runFactors }: Season): PastCall {
    const starters = bySide((side) => pitchers.get(game[`${side}_starter_id`]));
    const inputs = {
        starters: bySide((side) => {
            const line = totals.pitcher(game[`${side}_starter_id`]);
            return { hand: starters[side]?.hand ?? null, line, ...pitchingRates(line) };
        }),
        teams: bySide((side) => totals.team(game[`${side}_id`])),
        runFactor: runFactors.get(game.venue_id) ?? NEUTRAL_RUN_FACTOR,
        ...weatherOf(game),
    };
    const before = lastSeason && {
        starters: bySide((side) => lastSeasonLine(starters[side])),
        teams: bySide((side) => lastSeason.team(game[`${side}_id`]).line),
    };
    return {
        season: year,
        band: scoreGame(inputs).band,
        chance: before ? chanceOf(inputs, before) : null,
        result: game.away_first + game.home_first === 0 ? 'noRun' : 'runScored',
    };
}

/** A day's games are called before any of that day's rows are counted. */
function replaySeason(tables: SeasonTables, season: Season): PastCall[] {
    const begun = groupBy(tables.games, ({ date }) => date);
    const ended = groupBy(tables.games, ({ final_date }) => final_date);
    const pitching = groupBy(tables.pitching, ({ date }) => date);
    const batting = groupBy(tables.batting, ({ date }) => date);

    const calls: PastCall[] = [];
    for (const day of [...new Set([...begun.keys(), ...ended.keys()])].sort()) {
        begun.get(day)?.forEach((game) => calls.push(callGame(game, season)));
        ended.get(day)?.forEach((game) => season.totals.addGame(game));
        pitching.get(day)?.forEach((row) => season.totals.addPitching(row));
        batting.get(day)?.forEach((row) => season.totals.addBatting(row));
    }
    return calls;
}

export function replaySeasons(folder: string): PastCall[] {
    const years = readdirSync(folder)
        .filter((name) => /^\d{4}$/.test(name))
        .sort()
        .map(Number);
    if (years.length === 0) throw new Error(`${folder} holds no season folder, such as 2026.`);

    const totalsByYear = new Map<number, RunningTotals>();
    return years.flatMap((year) => {
        const tables = readSeason(join(folder, String(year)));
        const totals = new RunningTotals();
        totalsByYear.set(year, totals);
        return replaySeason(tables, {
            year,
            totals,
            lastSeason: totalsByYear.get(year - 1),
            pitchers: new Map(tables.pitchers.map((pitcher) => [pitcher.pitcher_id, pitcher])),
            runFactors: new Map(tables.parks.map((park) => [park.venue_id, park.run_factor])),
        });
    });
}
