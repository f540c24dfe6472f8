// Prints one build setting for Gradle, Xcode and `npm run dev`, from the same .env files that a release bundle reads.
const path = require('node:path');
const {parseProjectEnv} = require('@expo/env');
const {version} = require('../package.json');

const environment = {
  ...parseProjectEnv(path.dirname(__dirname), {mode: 'production'}).env,
  ...process.env,
};
const settings = {
  version,
  buildNumber: environment.BUILD_NUMBER || '1',
  apiUrl: environment.EXPO_PUBLIC_API_URL ?? '',
  googleMapsApiKey: environment.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY ?? '',
};

process.stdout.write(settings[process.argv[2]]);
