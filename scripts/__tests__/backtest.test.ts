import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { trackRecordOf } from '../../src/domain/backtest';
import { folderWith, runScript } from '../../test/runScript';
import { replaySeasons } from '../backtest/replaySeasons';

/**
 * Two aces meet three days running and throw nine perfect innings each time. They are under 10 innings on the first two
 * mornings, so those games score 52. On the third each half is held at 90%, which scores 81, and a run comes in.
 */
function aSeason(year, runFactor = 100) {
    const days = [1, 2, 3].map((day) => `${year}-04-0${day}`);
    return {
        [`${year}/games.csv`]: [
            'date,final_date,away_id,home_id,venue_id,away_starter_id,home_starter_id,away_first,home_first,temp_f,wind_mph,wind_dir,sky',
            ...days.map((day, index) => `${day},${day},1,2,7,11,22,${index === 2 ? 1 : 0},0,97,30,out_cf,dome`),
        ],
        [`${year}/pitching.csv`]: [
            'date,pitcher_id,outs,er,h,bb,so,hr,bf',
            ...days.flatMap((day) => [11, 22].map((id) => `${day},${id},27,0,0,0,9,0,27`)),
        ],
        [`${year}/batting.csv`]: ['date,team_id,vs_hand,ab,h,doubles,triples,hr,bb,hbp,sf'],
        [`${year}/pitchers.csv`]: [
            'pitcher_id,hand,prev_outs,prev_er,prev_h,prev_bb,prev_so,prev_hr,prev_bf',
            '11,R,0,0,0,0,0,0,0',
            '22,L,0,0,0,0,0,0,0',
        ],
        [`${year}/park_factors.csv`]: ['venue_id,run_factor', `7,${runFactor}`],
    };
}

it('scores each game from the figures of its own morning', () => {
    expect(replaySeasons(folderWith(aSeason(2030))).map(({ band }) => band)).toEqual(['neutral', 'neutral', 'strong']);
});

it('takes the run factor from the season’s own table', () => {
    expect(replaySeasons(folderWith(aSeason(2030, 160)))[0].band).toBe('fade');
});

it('gives a chance only to a season whose previous one is there, and no weather under a roof', () => {
    const calls = replaySeasons(folderWith({ ...aSeason(2030), ...aSeason(2031) }));
    expect([calls[0].chance, calls[3].chance]).toEqual([null, expect.closeTo(0.5001, 4)]);
});

it('names the file, row and column of a bad cell', () => {
    expect(() => replaySeasons(folderWith(aSeason(2030, 'high')))).toThrow(
        'park_factors.csv, row 2: run_factor: expected a number'
    );
});

it('takes the Brier score as the mean squared miss', () => {
    const calls = ['noRun', 'runScored'].map((result) => ({ season: 2030, band: 'neutral', chance: 0.6, result }));
    expect(trackRecordOf(calls).chance).toEqual({ games: 2, brier: 0.26, groups: [{ chance: 0.6, games: 2, noRun: 1 }] });
});

it('writes the record that the app bundles', async () => {
    const folder = folderWith(aSeason(2030));
    await runScript('backtest', folder, '--out', join(folder, 'record.json'));
    expect(JSON.parse(readFileSync(join(folder, 'record.json'), 'utf8')).seasons).toEqual([
        { season: 2030, bands: { strong: { games: 1, noRun: 0 }, neutral: { games: 2, noRun: 2 }, fade: { games: 0, noRun: 0 } } },
    ]);
});
