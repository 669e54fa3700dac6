// @ts-check
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const swift = `    var privateFolder = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("private", isDirectory: true)
    var privateFolderValues = URLResourceValues()
    privateFolderValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: privateFolder, withIntermediateDirectories: true)
    try? privateFolder.setResourceValues(privateFolderValues)`;

/**
 * Keeps version history and the safety copy out of iCloud. iOS backs up
 * Documents and may empty Caches, and expo-file-system cannot set the flag that
 * exempts a folder, so the app delegate sets it at each launch.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: swift,
      tag: 'inktally-private-folder',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegate;
  });
