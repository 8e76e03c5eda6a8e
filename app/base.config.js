const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');
const { version } = require('./package.json');

const APPLICATION_ID = 'com.marguerite.florist';
const PRIMARY_COLOR = '#D81B60';
const PAGE_COLOR = '#FAFAFA';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Marguerite uses the camera to scan your suppliers’ invoices.',
    NSPhotoLibraryUsageDescription: 'Marguerite reads the invoice photos that you choose.',
  },
  fr: {
    NSCameraUsageDescription:
      'Marguerite utilise l’appareil photo pour scanner vos factures fournisseurs.',
    NSPhotoLibraryUsageDescription: 'Marguerite lit les photos de factures que vous choisissez.',
  },
};

/** Applies `primaryColor` to Android's date dialogs and selection handles, which default to teal. */
function withAndroidAccentColor(config) {
  return withAndroidStyles(config, (stylesConfig) => ({
    ...stylesConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    }),
  }));
}

/** The Expo config of the release and dev projects. `assetDirectory` is relative to the project. */
function createConfig(assetDirectory) {
  return {
    name: 'Marguerite',
    slug: 'marguerite',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    primaryColor: PRIMARY_COLOR,
    icon: `${assetDirectory}/icon.png`,
    locales: { en: { ios: PERMISSION_TEXTS.en }, fr: { ios: PERMISSION_TEXTS.fr } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: PRIMARY_COLOR,
      },
      // The server is the backup. A restored database would carry another phone's sync queue.
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      withAndroidAccentColor,
      '@react-native-community/datetimepicker',
      'expo-font',
      'expo-sqlite',
      [
        'expo-image-picker',
        {
          cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
          photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
      [
        'expo-notifications',
        {
          icon: `${assetDirectory}/notification-icon.png`,
          color: PRIMARY_COLOR,
          enableRemoteNotifications: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: PAGE_COLOR,
        },
      ],
    ],
  };
}

module.exports = { createConfig };
