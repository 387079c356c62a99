const productionConfig = require('../app.config');

const { name, slug, version, scheme, orientation, userInterfaceStyle } = productionConfig;

/**
 * Only JavaScript is served from this project root. The native development build comes from the
 * repository root, so icons and config plugins are left out.
 *
 * @type {import('expo/config').ExpoConfig}
 */
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: [...productionConfig.platforms, 'web'],
  android: { package: productionConfig.android.package },
  ios: productionConfig.ios,
  web: { output: 'single' },
};
