import { join } from 'node:path';
import { aFinalListing, aSchedule } from '../../test/feedAnswers';
import { serveFeeds } from '../../test/feedServer';
import { folderWith, runScript } from '../../test/runScript';

const feed = serveFeeds();

function readWagers(...lines) {
    feed.reply = { body: aSchedule([aFinalListing(0, 0)]) };
    return runScript('readWagers', join(folderWith({ 'bets.csv': lines }), 'bets.csv'), '--stats-url', feed.url);
}

it('prints the settled wagers and the refused rows', async () => {
    const { stdout } = await readWagers(
        'Date,Game,Pick,Odds,Stake',
        '2026-06-19,PIT @ DET,NRFI,-120,10',
        '2026-06-19,PIT @ DET,NRFI,+50,10'
    );
    expect(JSON.parse(stdout)).toMatchObject({ wagers: [{ gamePk: 1, status: 'won', profit: 8.33 }], refused: [{ row: 3 }] });
});

it('says in one line why a file is refused whole, and exits 1', async () => {
    expect(await readWagers()).toEqual({ exitCode: 1, stdout: '', stderr: 'The file is empty.\n' });
});
