import { TODAY } from '../../test/builders';
import { answerForADay, requestName } from '../../test/feedAnswers';
import { serveFeeds } from '../../test/feedServer';
import { runScript } from '../../test/runScript';

const feed = serveFeeds();

function slate({ failing, date = TODAY }, ...flags) {
    feed.reply = (url) => (requestName(url) === failing ? { status: 500, body: {} } : { body: answerForADay(url) });
    return runScript('slate', '--date', date, '--stats-url', feed.url, '--weather-url', feed.url, ...flags);
}

it('prints the day as a table', async () => {
    expect((await slate({})).stdout).toMatch(/PIT @ DET +4:10 PM .* 63 +neutral/);
});

it('prints what the app would show when the starters cannot be had', async () => {
    const { stdout } = await slate({ failing: 'starters' }, '--json');
    expect(JSON.parse(stdout)).toMatchObject([
        { gamePk: 1, status: 'scheduled', score: 55, band: 'neutral', complete: false, chance: null },
    ]);
});

it('says in one line why the schedule cannot be had, and exits 1', async () => {
    expect(await slate({ failing: 'slate' })).toEqual({
        exitCode: 1,
        stdout: '',
        stderr: 'The schedule for 2026-06-19 could not be had: Request failed with status code 500\n',
    });
});

it('refuses a date that is not one', async () => {
    expect((await slate({ date: '2026-02-30' })).stderr).toBe('"2026-02-30" is not a date. Write it like 2026-06-19.\n');
});
