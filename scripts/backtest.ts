import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { bandTally, RETROSHEET_NOTICE, trackRecordOf } from '../src/domain/backtest';
import { type Band, BANDS } from '../src/domain/band';
import { noRunRate, type Tally } from '../src/domain/tally';
import { counted, figure, percent } from '../src/utils/formatNumbers';
import { replaySeasons } from './backtest/replaySeasons';
import { printTable, runCommand } from './command';

function bandsLine(name: string, tallyOf: (band: Band) => Tally): string[] {
    return [
        name,
        ...BANDS.map(tallyOf).map((tally) => `${figure(tally.noRun)} of ${figure(tally.games)} (${percent(noRunRate(tally), 1)})`),
    ];
}

runCommand(async () => {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: { out: { type: 'string', default: 'src/data/trackRecord.json' } },
    });
    const [folder] = positionals;
    if (!folder) throw new Error('Usage: npm run backtest -- FOLDER [--out FILE]');

    const record = trackRecordOf(replaySeasons(folder));
    await writeFile(values.out, `${JSON.stringify(record, null, 4)}\n`);

    printTable([
        ['No run in', ...BANDS],
        ...record.seasons.map(({ season, bands }) => bandsLine(String(season), (band) => bands[band])),
        bandsLine('All', (band) => bandTally(record, band)),
    ]);
    const { brier, games } = record.chance;
    if (brier !== null) console.log(`\nThe chance's Brier score is ${figure(brier, 4)} on ${counted(games, 'game')}.`);
    console.log(`Wrote ${values.out}\n\n${RETROSHEET_NOTICE}`);
});
