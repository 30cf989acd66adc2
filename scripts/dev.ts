import concurrently from 'concurrently';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';

console.log(`
Tankwatt
  Preview    http://localhost:${PREVIEW_PORT}
  Demo data  http://localhost:${PREVIEW_PORT}/?demo
  Phone      scan the QR code with a development build on the same network
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev --workspace server' },
    {
      name: 'app',
      command: `npm run --silent start --workspace mobile/dev -- --port ${PREVIEW_PORT}`,
      // The app uses none of Expo's online services.
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_DEV_API_PORT: process.env.PORT },
      // Expo needs the terminal itself for its QR code and keyboard shortcuts.
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'] },
);

result.catch(() => {
  process.exitCode = 1;
});
