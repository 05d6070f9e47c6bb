const { expo: productionConfig } = require('../app.json');

// Icons, locales and plugins are left out: their paths would have to lie inside this directory,
// and only a native build, made from the repository root, uses them.
const { name, slug, scheme, version, orientation, userInterfaceStyle } = productionConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...productionConfig.platforms, 'web'],
};
