import { createWorld, openStore } from '../../../../test/world';
import { changePreferences } from '../preferencesStorage';

it('keeps a setting across a restart', async () => {
    const world = createWorld();
    await (await openStore(world)).dispatch(changePreferences({ units: 'metric' }));
    expect((await openStore(world)).getState().preferences.units).toBe('metric');
});

it('keeps the other settings when one is damaged', async () => {
    const world = createWorld();
    await world.storage.setItem('preferences/1', '{"oddsFormat":"decimal","units":7,"appearance":"dark","slateOrder":"score"}');
    expect((await openStore(world)).getState().preferences).toEqual({
        oddsFormat: 'decimal',
        units: 'imperial',
        appearance: 'dark',
        slateOrder: 'score',
    });
});
