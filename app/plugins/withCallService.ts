import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from 'expo/config-plugins';

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Android mutes the microphone of an app that is not in front, unless such a service runs. */
const withCallService: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    const app = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    app.service = [
      ...(app.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE),
      {
        $: {
          'android:name': SERVICE,
          'android:foregroundServiceType': 'microphone',
        },
      },
    ];
    return mod;
  });

export default withCallService;
