import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const APP_ID = 'app.briefcast.mobile';
const BRAND_COLOR = '#E5252A';

const CAMERA_PURPOSE = 'Briefcast uses the camera to record the videos that you send.';
const MICROPHONE_PURPOSE = 'Briefcast uses the microphone to record your voice in your videos.';
const PHOTOS_PURPOSE = 'Briefcast opens your library so you can pick an image or a video to send.';
const SAVE_PHOTOS_PURPOSE = 'Briefcast adds a video to your library when you choose to save it.';
const CAPTURE_PERMISSIONS = {
  cameraPermission: CAMERA_PURPOSE,
  microphonePermission: MICROPHONE_PURPOSE,
};

/**
 * The interface is English only. Android would still mirror it on an Arabic or Hebrew phone, which
 * reverses the player's timeline against the finger.
 */
const withLeftToRightLayout: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    // A library's manifest that sets the attribute would otherwise fail the merge.
    application.$['tools:replace'] = 'android:supportsRtl';
    return modConfig;
  });

// Expo takes `version` from package.json.
const config: ExpoConfig = {
  name: 'Briefcast',
  slug: 'briefcast',
  scheme: 'briefcast',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup would copy the signed-in session and cached videos off the phone.
    allowBackup: false,
    googleServicesFile: process.env.BRIEFCAST_GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
    // Libraries declare these for features that the app does not use: reading the media library
    // outside the system pickers, scheduled notifications, the Wi-Fi address and debug overlays.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-image',
    'expo-video',
    ['expo-camera', { ...CAPTURE_PERMISSIONS, barcodeScannerEnabled: false }],
    ['expo-image-picker', { ...CAPTURE_PERMISSIONS, photosPermission: PHOTOS_PURPOSE }],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PURPOSE,
        savePhotosPermission: SAVE_PHOTOS_PURPOSE,
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#000000' },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    BRIEFCAST_FIREBASE_API_KEY: process.env.BRIEFCAST_FIREBASE_API_KEY,
    BRIEFCAST_FIREBASE_PROJECT_ID: process.env.BRIEFCAST_FIREBASE_PROJECT_ID,
    BRIEFCAST_FIREBASE_APP_ID: process.env.BRIEFCAST_FIREBASE_APP_ID,
    BRIEFCAST_SHARE_BASE_URL: process.env.BRIEFCAST_SHARE_BASE_URL,
    BRIEFCAST_TERMS_URL: process.env.BRIEFCAST_TERMS_URL,
    BRIEFCAST_PRIVACY_URL: process.env.BRIEFCAST_PRIVACY_URL,
  },
};

export default withLeftToRightLayout(config);
