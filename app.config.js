const { version } = require('./package.json');

const BRAND_COLOR = '#14503B';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Salpat',
  slug: 'salpat',
  version,
  scheme: 'salpat',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  android: {
    package: 'np.salpat.counter',
    // A restored backup would copy the installation id and repeat its bill numbers.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: { bundleIdentifier: 'np.salpat.counter' },
  plugins: [
    'expo-router',
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'Salpat uses the camera to scan the QR codes on tickets and purji.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};
