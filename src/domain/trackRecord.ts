// The backtest's results, as `npm run backtest` wrote them. No figure of the record is typed into the app.
import record from '../data/trackRecord.json';
import { bandTally, type TrackRecord } from './backtest';
import { type Band, BANDS } from './band';
import { sumCounts } from './counts';
import { NO_GAMES, noRunRate } from './tally';

export const TRACK_RECORD: TrackRecord = record;

export const RECORD_SEASONS = `${record.seasons[0]?.season}–${record.seasons.at(-1)?.season}`;

const everyBand = BANDS.map((band) => bandTally(TRACK_RECORD, band));

export const ALL_GAMES_NO_RUN_RATE = noRunRate(sumCounts(NO_GAMES, everyBand));

export function bandNoRunRate(band: Band): number | null {
    return noRunRate(bandTally(TRACK_RECORD, band));
}
