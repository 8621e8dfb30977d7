const { name, slug, scheme, version, userInterfaceStyle } = require('../app.json').expo;

// The native project comes from the root app.json. This one only serves JavaScript to it.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
