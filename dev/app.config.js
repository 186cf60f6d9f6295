require('tsx/cjs');
const { default: config } = require('../app.config.ts');

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  icon: `../${config.icon}`,
  // Icons and plugins configure native builds, which are made from the repository root.
  android: { package: config.android.package },
  plugins: [],
};
