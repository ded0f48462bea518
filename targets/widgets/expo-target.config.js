const { appGroup } = require('../../apple-identifiers.json');

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'DuelineWidgets',
  displayName: 'Dueline',
  bundleIdentifier: '.widgets',
  deploymentTarget: '16.4',
  entitlements: { 'com.apple.security.application-groups': [appGroup] },
};
