const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';

// A wager whose 200-character note is all escaped takes about 1.6 KB, so a full log of 10,000 takes 16 MB and the cache 2 more.
// The rest is room for SQLite's own overhead. This is a ceiling: the file grows only as it fills.
const SIZE_IN_MB = 50;

/**
 * Raises the 6 MB that AsyncStorage allows itself on Android.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAsyncStorageSize(config) {
    return withGradleProperties(config, (gradle) => {
        const others = gradle.modResults.filter(({ key }) => key !== SIZE_PROPERTY);
        return { ...gradle, modResults: [...others, { type: 'property', key: SIZE_PROPERTY, value: String(SIZE_IN_MB) }] };
    });
};
