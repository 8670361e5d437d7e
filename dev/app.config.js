const { name, slug, version, scheme, orientation, userInterfaceStyle } = require('../app.json').expo;

// No plugins: Expo Go and the browser preview have no native project for them to change.
module.exports = {
    name,
    slug,
    version,
    scheme,
    orientation,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    plugins: [],
};
