import {
  withAppDelegate,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const withSceneManifest: ConfigPlugin = config =>
  withInfoPlist(config, mod => {
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Default Configuration',
            UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
          },
        ],
      },
    };
    return mod;
  });

/** Built with Xcode 27, an app that has no scene stops at launch. Expo's template has one from SDK 58. */
const withScene: ConfigPlugin = config =>
  withAppDelegate(withSceneManifest(config), mod => {
    mod.modResults.contents = mod.modResults.contents
      .replace(
        'AppDelegate: ExpoAppDelegate {',
        'AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {',
      )
      // The scene's delegate makes the window, and starts React Native in it.
      .replace(/#if os\(iOS\).*\n\s*window = UIWindow[^#]*#endif\n/, '');
    return mod;
  });

export default withScene;
