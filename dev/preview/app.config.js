const { expo } = require('../../app.json');

// Icons, native plugins and native locales belong to the development build, made from the root.
const { name, slug, version, scheme, userInterfaceStyle, experiments } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  experiments,
  platforms: [...expo.platforms, 'web'],
};
