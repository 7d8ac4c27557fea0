/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'AlongsideComplications',
  displayName: config.name,
  // An extension's identifier must start with that of the app that embeds it.
  bundleIdentifier: '.watchkitapp.complications',
  deploymentTarget: '10.0',
  colors: { $accent: '#FF938B', $widgetBackground: '#191614' },
  entitlements: {
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
