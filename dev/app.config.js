const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  require('../app.json').expo;

// Icons and config plugins apply only to native builds, which use the root project.
module.exports = { name, slug, scheme, version, orientation, userInterfaceStyle };
