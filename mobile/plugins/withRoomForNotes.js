// @ts-check
const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/**
 * AsyncStorage on Android stops at 6 MB, or four full Korean notes.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter(
        (item) => item.type !== 'property' || item.key !== key,
      ),
      { type: 'property', key, value: '2048' },
    ];
    return gradle;
  });
