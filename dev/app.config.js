const { name, slug, scheme, version, orientation, userInterfaceStyle } = require('../app.json').expo;

// The native projects are built from the root. Their settings are omitted, because their asset paths are relative to it.
module.exports = { name, slug, scheme, version, orientation, userInterfaceStyle, platforms: ['ios', 'android', 'web'] };
