// Expo types every other environment variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    DATABASE_URL?: string;
    EXPO_PUBLIC_API_URL?: string;
  }
}
