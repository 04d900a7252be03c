import {
  CodeGenerator,
  withAppDelegate,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Photos and clips wait in Documents until they are sent, and iCloud would copy them. */
const withoutDocumentsBackup: ConfigPlugin = config =>
  withAppDelegate(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-backup',
      comment: '//',
      src: mod.modResults.contents,
      anchor: /return super\.application\(application, didFinishLaunching/,
      offset: 0,
      newSrc: [
        'var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]',
        'var noBackup = URLResourceValues()',
        'noBackup.isExcludedFromBackup = true',
        'try? documents.setResourceValues(noBackup)',
      ].join('\n'),
    }).contents;
    return mod;
  });

export default withoutDocumentsBackup;
