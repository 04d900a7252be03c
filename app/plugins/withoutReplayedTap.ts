import {
  CodeGenerator,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';

/**
 * Android restores an app that it had closed with the push or link that first opened it.
 * expo-notifications keeps only the first tap of a start, so that one would displace an SOS.
 */
const withoutReplayedTap: ConfigPlugin = config =>
  withMainActivity(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-replayed-tap',
      comment: '//',
      src: mod.modResults.contents,
      anchor: /^\s*super\.onCreate\(/,
      offset: 0,
      newSrc: [
        'val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0',
        'if (savedInstanceState != null || isFromRecents) intent.replaceExtras(Bundle()).setData(null)',
      ].join('\n'),
    }).contents;
    return mod;
  });

export default withoutReplayedTap;
