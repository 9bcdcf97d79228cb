const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_DOCUMENTS = `
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documents.setResourceValues(backupValues)`;

/**
 * Notes leave the device only when the user switches sync on, but iOS copies Documents to iCloud
 * Backup by default. expo-file-system cannot opt out, so the app does it at every launch.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS.slice(1),
      tag: 'exclude-from-icloud-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
