const { name, slug, scheme, ios, android } = require('../app.json').expo;

// The dev server's `i` and `a` keys open the installed app by these identifiers.
module.exports = {
  name,
  slug,
  scheme,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
