const {getDefaultConfig} = require('expo/metro-config');

// dev/ inherits this file. Its __dirname makes Metro serve index.js, not dev/index.tsx, to a phone.
const config = getDefaultConfig(__dirname);

// Expo adds .env files to a debug bundle, where the release address would override that of `npm run dev`.
config.resolver.blockList.push(/[\\/]\.env(\.\w+)*$/);

// Gradle and Xcode run this command for a release build.
if (process.argv.includes('export:embed')) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release build requires an HTTPS server address, but EXPO_PUBLIC_API_URL is "${apiUrl}". Set it in .env or in the environment.`,
    );
  }
  // Babel inlines these values into the transformed files, and Metro's cache key omits them.
  config.cacheVersion = `${apiUrl} ${process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY}`;
}

module.exports = config;
