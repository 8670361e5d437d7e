import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createStandInPhone } from '../dev/standIns/standInPhone';
import { firstInningText, starterText, statusText, warningsOf } from '../src/components/slate/gameWords';
import { leagueDayAt } from '../src/domain/leagueDay';
import type { Matchup } from '../src/domain/matchup';
import { sortSlate } from '../src/domain/slateOrder';
import { clubsLabel } from '../src/domain/teams';
import { createMlbStats, MLB_STATS_URL } from '../src/services/mlb/mlbStats';
import { createOpenMeteo, OPEN_METEO_URL } from '../src/services/openMeteo/openMeteo';
import { selectFailures } from '../src/state/cache/cacheSlice';
import { createStore } from '../src/state/createStore';
import { restoreApp } from '../src/state/lifecycle';
import { loadDay } from '../src/state/slate/loadDay';
import { selectMatchups, selectSlateFailure } from '../src/state/slate/slateSelectors';
import { percent } from '../src/utils/formatNumbers';
import { dotted } from '../src/utils/joinParts';
import { printTable, runCommand } from './command';

const HEADER = ['Game', 'Status', 'Away starter', 'Home starter', 'Score', 'Band', 'Chance', 'First inning'];

function tableRow(matchup: Matchup): string[] {
    const { game, analysis } = matchup;
    return [
        clubsLabel(game),
        statusText(game),
        starterText(matchup, 'away'),
        starterText(matchup, 'home'),
        String(analysis?.prediction.score ?? ''),
        dotted(analysis?.prediction.band, ...warningsOf(matchup)),
        percent(analysis?.chance ?? null),
        firstInningText(game) ?? '',
    ];
}

function jsonItem({ game, analysis }: Matchup): object {
    const { prediction = { score: null, band: null, complete: false }, chance = null, inputs = null } = analysis ?? {};
    return { ...game, ...prediction, chance, inputs };
}

runCommand(async () => {
    const now = (): Date => new Date();
    const { values } = parseArgs({
        options: {
            date: { type: 'string', default: leagueDayAt(now()) },
            'stats-url': { type: 'string', default: MLB_STATS_URL },
            'weather-url': { type: 'string', default: OPEN_METEO_URL },
            'weather-key': { type: 'string' },
            json: { type: 'boolean' },
        },
    });
    const day = values.date;
    if (!z.iso.date().safeParse(day).success) throw new Error(`"${day}" is not a date. Write it like 2026-06-19.`);

    const { dispatch, getState } = createStore({
        ...createStandInPhone(now),
        stats: createMlbStats({ baseUrl: values['stats-url'] }),
        weather: createOpenMeteo({ baseUrl: values['weather-url'], apiKey: values['weather-key'] }),
    });
    await dispatch(restoreApp());
    await dispatch(loadDay(day));

    const matchups = selectMatchups(getState(), day);
    if (!matchups) throw new Error(`The schedule for ${day} could not be had: ${selectSlateFailure(getState(), day)}`);
    for (const [key, reason] of Object.entries(selectFailures(getState()))) console.error(`${key} failed: ${reason}`);

    const sorted = sortSlate(matchups, 'time');
    if (values.json) console.log(JSON.stringify(sorted.map(jsonItem), null, 2));
    else if (sorted.length === 0) console.log(`No games on ${day}.`);
    else printTable([HEADER, ...sorted.map(tableRow)]);
});
