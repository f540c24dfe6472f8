/** Build settings. The bundler replaces each `process.env.EXPO_PUBLIC_*` expression with its value. */
declare const process: {
  env: {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_GOOGLE_MAPS_API_KEY?: string;
  };
};

/** Hermes lacks this class; Expo's runtime installs it. */
declare class TextDecoder {
  decode(bytes: Uint8Array): string;
}
