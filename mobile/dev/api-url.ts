const DEV_API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000';

/** `npm run dev` starts the API on the host that serves the bundle. */
export function getDevApiUrl(bundleHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL || `http://${bundleHostname}:${DEV_API_PORT}`;
}
