// Reads one season's folder. docs/backtest.md describes the columns.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'papaparse';
import { z } from 'zod';

const day = z.iso.date();
const number = z
    .string()
    .regex(/^-?\d+(\.\d+)?$/, 'expected a number')
    .transform(Number);
const numberOrBlank = z.union([z.literal('').transform(() => null), number]);
const hand = z.enum(['L', 'R']);

const gameRow = z.object({
    date: day,
    final_date: day,
    away_id: number,
    home_id: number,
    venue_id: number,
    away_starter_id: number,
    home_starter_id: number,
    away_first: number,
    home_first: number,
    temp_f: numberOrBlank,
    wind_mph: numberOrBlank,
    wind_dir: z.string(),
    sky: z.string(),
});

const pitchingRow = z.object({
    date: day,
    pitcher_id: number,
    outs: number,
    er: number,
    h: number,
    bb: number,
    so: number,
    hr: number,
    bf: number,
});

const battingRow = z.object({
    date: day,
    team_id: number,
    vs_hand: hand,
    ab: number,
    h: number,
    doubles: number,
    triples: number,
    hr: number,
    bb: number,
    hbp: number,
    sf: number,
});

const pitcherRow = z.object({
    pitcher_id: number,
    hand,
    prev_outs: number,
    prev_er: number,
    prev_h: number,
    prev_bb: number,
    prev_so: number,
    prev_hr: number,
    prev_bf: number,
});

const parkRow = z.object({ venue_id: number, run_factor: number });

export type GameRecord = z.infer<typeof gameRow>;
export type PitchingRecord = z.infer<typeof pitchingRow>;
export type BattingRecord = z.infer<typeof battingRow>;
export type PitcherRecord = z.infer<typeof pitcherRow>;

export interface SeasonTables {
    games: GameRecord[];
    pitching: PitchingRecord[];
    batting: BattingRecord[];
    pitchers: PitcherRecord[];
    parks: z.infer<typeof parkRow>[];
}

function readTable<Row>(path: string, row: z.ZodType<Row>): Row[] {
    const { data } = parse(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: 'greedy' });
    return data.map((cells, index) => {
        const { data: read, error } = row.safeParse(cells);
        if (!error) return read;
        throw new Error(
            `${path}, row ${index + 2}: ${error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`).join('; ')}`
        );
    });
}

export function readSeason(folder: string): SeasonTables {
    return {
        games: readTable(join(folder, 'games.csv'), gameRow),
        pitching: readTable(join(folder, 'pitching.csv'), pitchingRow),
        batting: readTable(join(folder, 'batting.csv'), battingRow),
        pitchers: readTable(join(folder, 'pitchers.csv'), pitcherRow),
        parks: readTable(join(folder, 'park_factors.csv'), parkRow),
    };
}
