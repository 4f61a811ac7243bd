const { withEntitlementsPlist } = require('expo/config-plugins');

const BRAND = '#0F766E';
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const appId = process.env.DOORSTEP_APP_ID ?? 'in.doorstep.carservice';
const ON_DUTY_PURPOSE =
  'While you are on duty as a mechanic, Doorstep shares your location, also when the app is closed, to offer you nearby jobs and show customers that you are on the way.';

// Our notifications are all local. expo-notifications would ask for Apple's push service, which needs its own set-up.
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = {
  name: 'Doorstep',
  slug: 'doorstep-car-service',
  version: require('./package.json').version,
  scheme: 'doorstep',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { baseUrl: '/app' },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  web: { name: 'Doorstep Car Service', output: 'single', favicon: './assets/favicon.png', themeColor: BRAND },
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
    // The cache holds addresses and bookings, which must not travel in a device backup.
    allowBackup: false,
    // Android crashes on the first background location without it, and no plugin adds it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    withoutRemotePush,
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Doorstep uses your location to find your city and place the pin on your address.',
        locationAlwaysAndWhenInUsePermission: ON_DUTY_PURPOSE,
        locationAlwaysPermission: ON_DUTY_PURPOSE,
        motionUsagePermission: 'Doorstep does not read motion data. Its location library requires this notice.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Doorstep uses the photos that you pick for documents and job records.',
        cameraPermission: 'Doorstep uses the camera for documents and photos of the car and its parts.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    'expo-localization',
  ],
};
