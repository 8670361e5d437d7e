import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createStandInPhone } from '../dev/standIns/standInPhone';
import { profitOf } from '../src/domain/wager';
import { createMlbStats, MLB_STATS_URL } from '../src/services/mlb/mlbStats';
import { createOpenMeteo, OPEN_METEO_URL } from '../src/services/openMeteo/openMeteo';
import { createStore } from '../src/state/createStore';
import { restoreApp } from '../src/state/lifecycle';
import { previewImport } from '../src/state/wagers/wagerFiles';
import { runCommand } from './command';

runCommand(async () => {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: { 'stats-url': { type: 'string', default: MLB_STATS_URL } },
    });
    const [path] = positionals;
    if (!path) throw new Error('Usage: npm run -s read-wagers -- FILE [--stats-url URL]');

    const { dispatch } = createStore({
        ...createStandInPhone(() => new Date()),
        stats: createMlbStats({ baseUrl: values['stats-url'] }),
        weather: createOpenMeteo({ baseUrl: OPEN_METEO_URL }),
    });
    await dispatch(restoreApp());

    const { size } = await stat(path);
    const { toAdd, refused } = await dispatch(previewImport({ name: path, size, text: () => readFile(path, 'utf8') }));
    const wagers = toAdd.map((wager) => ({ ...wager, profit: profitOf(wager) }));
    console.log(JSON.stringify({ wagers, refused }, null, 2));
});
