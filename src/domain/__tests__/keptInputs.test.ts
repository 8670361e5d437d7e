import { aGame, aTeam, live, MORNING, someInputs, VENUE } from '../../../test/builders';
import { keepInputs } from '../keptInputs';

const BEGUN = live('top', 0);
const windy = (changes = {}) => someInputs({ wind: { speedKph: 30, fieldAngle: 0 }, ...changes });

/** Runs one load after another, each a game and the inputs gathered for it. */
function afterLoads(...loads) {
    return loads.reduce(
        (kept, [game, inputs, load]) => keepInputs(aGame(game), kept, inputs, { at: new Date(MORNING), ...load }),
        undefined
    );
}

it('replaces the inputs on every load before first pitch', () => {
    expect(afterLoads([{}, someInputs()], [{}, windy()])).toMatchObject({ inputs: windy(), frozen: false });
});

it('goes by the status and not the clock', () => {
    const later = { at: new Date('2026-06-20T02:00:00Z') };
    expect(afterLoads([{}, someInputs()], [{}, windy(), later])).toMatchObject({ inputs: windy(), frozen: false });
});

it('freezes whole inputs at first pitch', () => {
    expect(afterLoads([{}, someInputs()], [BEGUN, windy()])).toMatchObject({
        inputs: someInputs(),
        frozen: true,
        takenAfterFirstPitch: false,
    });
});

it('keeps frozen inputs when the schedule later names another starter', () => {
    const renamed = [{ ...BEGUN, homePitcherId: 9 }, windy({ starterIds: { away: 1, home: 9 } })];
    expect(afterLoads([{}, someInputs()], [BEGUN, someInputs()], renamed).inputs).toEqual(someInputs());
});

it.each([
    ['yesterday’s stats', { homeTeam: aTeam({ fetchedAt: '2026-06-18T14:00:00Z' }) }],
    ['a failed request', { battingLoaded: false }],
    ['a starter who was scratched', { starterIds: { away: 1, home: 9 } }],
])('does not freeze inputs with %s, and takes the first whole ones', (_name, flaw) => {
    expect(afterLoads([{}, someInputs(flaw)], [BEGUN, windy()])).toMatchObject({
        inputs: windy(),
        frozen: true,
        takenAfterFirstPitch: true,
    });
});

it('does not freeze inputs from before the roof was announced', () => {
    const unannounced = [{ venueId: VENUE.retractable }, someInputs({ roof: 'unannounced' })];
    const open = [{ ...BEGUN, venueId: VENUE.retractable, announcedRoof: 'open' }, windy({ roof: 'open' })];
    expect(afterLoads(unannounced, open).inputs.roof).toBe('open');
});

it('stays open after first pitch until whole inputs come', () => {
    expect(afterLoads([BEGUN, someInputs({ battingLoaded: false })]).frozen).toBe(false);
});

it('leaves a game past its start alone while the schedule cannot be had', () => {
    const blind = { at: new Date('2026-06-19T23:30:00Z'), scheduleFailed: true };
    expect(afterLoads([{}, someInputs()], [{}, windy(), blind]).inputs).toEqual(someInputs());
});

it('keeps a rain-out’s score when the schedule drops its starters', () => {
    const dropped = someInputs({ starterIds: { away: null, home: null }, awayStarter: null, homeStarter: null });
    expect(afterLoads([{}, someInputs()], [{ status: 'postponed' }, dropped]).inputs).toEqual(someInputs());
});

it.each([
    ['one starter replaces another', [2, 9], true],
    ['a starter is scratched and another named later', [2, null, 9], true],
    ['the next load brings no further change', [2, 9, 9], true],
    ['a starter is named for the first time', [null, 2], false],
])('when %s, knows whether the starter is new', (_name, homeIds, isNew) => {
    const loads = homeIds.map((home) => [{}, someInputs({ starterIds: { away: 1, home } })]);
    expect(afterLoads(...loads).starterChanged).toBe(isNew);
});
