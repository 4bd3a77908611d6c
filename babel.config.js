module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      { allowlist: ['KOKODEN_API_URL'], quiet: true },
    ],
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
