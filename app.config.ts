import type { ExpoConfig } from "expo/config";

// Must equal the server's IOS_BUNDLE_ID, which addresses pushes to this app.
const APPLICATION_ID = "app.telli";
const ACTION_COLOR = { light: "#4E3975", dark: "#C9B6F2" };
const BRAND_BACKGROUND_COLOR = { light: "#2B1F45", dark: "#0C0C1B" };

const ENGLISH_PERMISSION_TEXTS = {
  NSPhotoLibraryUsageDescription: "Telli uses the photo you choose as your business's logo.",
  // "Save Image" in the iOS share sheet needs this key.
  NSPhotoLibraryAddUsageDescription: "Telli saves the package card to your photos.",
};
const TURKISH_PERMISSION_TEXTS: typeof ENGLISH_PERMISSION_TEXTS = {
  NSPhotoLibraryUsageDescription:
    "Telli, seçtiğiniz fotoğrafı işletmenizin logosu olarak kullanır.",
  NSPhotoLibraryAddUsageDescription: "Telli, paket kartını fotoğraflarınıza kaydeder.",
};

const config: ExpoConfig = {
  name: "Telli",
  slug: "telli",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: ACTION_COLOR.light,
  icon: "./src/assets/icon.png",
  locales: {
    en: { ios: ENGLISH_PERMISSION_TEXTS },
    tr: { ios: TURKISH_PERMISSION_TEXTS },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...ENGLISH_PERMISSION_TEXTS },
  },
  android: {
    package: APPLICATION_ID,
    // The cache holds clients' personal data, and a restored queue would replay old changes.
    allowBackup: false,
    // Optional. A build without it receives no pushes and schedules all reminders locally.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      backgroundImage: "./src/assets/adaptive-icon-background.png",
      foregroundImage: "./src/assets/adaptive-icon-foreground.png",
      monochromeImage: "./src/assets/adaptive-icon-monochrome.png",
    },
    // The native template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-image-picker", { cameraPermission: false, microphonePermission: false }],
    ["expo-localization", { supportedLocales: ["en", "tr"] }],
    [
      "expo-notifications",
      {
        icon: "./src/assets/notification-icon.png",
        color: ACTION_COLOR.light,
        defaultChannel: "reminders",
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./src/assets/splash-icon.png",
        // Android crops the image to a circle of 192 dp.
        imageWidth: 132,
        backgroundColor: BRAND_BACKGROUND_COLOR.light,
        dark: {
          image: "./src/assets/splash-icon.png",
          backgroundColor: BRAND_BACKGROUND_COLOR.dark,
        },
      },
    ],
    ["./plugins/withAndroidAccentColor", ACTION_COLOR],
    // An upper limit, not an allocation. It must hold 20,000 bookings with 50,000 payments.
    ["./plugins/withAsyncStorageSize", { sizeMegabytes: 256 }],
  ],
};

export default config;
