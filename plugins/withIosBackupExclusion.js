const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_STATEMENTS = `\
    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    do {
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude the document directory from backups: %@", error.localizedDescription)
    }`;

/** Keeps records, captures and recordings out of iOS backups. Info.plist has no key for this. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_STATEMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
