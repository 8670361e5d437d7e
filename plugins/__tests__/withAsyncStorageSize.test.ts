import withAsyncStorageSize from '../withAsyncStorageSize';

const SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '50' };

async function gradlePropertiesFrom(modResults: object[]): Promise<object[]> {
    const config = withAsyncStorageSize({ name: 'Six Outs', slug: 'six-outs' });
    const result = await config.mods.android.gradleProperties({ ...config, modResults, modRequest: {} });
    return result.modResults;
}

it('gives AsyncStorage 50 MB on Android', async () => {
    expect(await gradlePropertiesFrom([])).toEqual([SIZE]);
});

it('replaces the size that an earlier prebuild wrote', async () => {
    expect(await gradlePropertiesFrom([{ ...SIZE, value: '10' }])).toEqual([SIZE]);
});

it('keeps the other lines of gradle.properties', async () => {
    const others = [
        { type: 'comment', value: 'Project-wide settings' },
        { type: 'property', key: 'hermesEnabled', value: 'true' },
    ];
    expect(await gradlePropertiesFrom(others)).toEqual([...others, SIZE]);
});
