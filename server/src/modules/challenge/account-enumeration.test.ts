import { summarizeResponse } from '../../../test/response-summary';
import { setUpServer } from '../../../test/server-fixture';
import { generateEmail, TEST_PASSWORD } from '../../../test/test-accounts';

describe.each(['postgres', 'memory'])('known and unknown emails on %s', (storage) => {
  const { getServer, createClient } = setUpServer({ storage });

  it.each([
    { startPath: '/auth/signup', confirmPath: '/auth/verify', hasAccount: false },
    { startPath: '/auth/signup', confirmPath: '/auth/verify', hasAccount: true },
    { startPath: '/auth/reset', confirmPath: '/auth/reset/confirm', hasAccount: false },
    { startPath: '/auth/reset', confirmPath: '/auth/reset/confirm', hasAccount: true },
  ])(
    'get the same responses from $startPath on (hasAccount: $hasAccount)',
    async ({ startPath, confirmPath, hasAccount }) => {
      const email = generateEmail();
      if (hasAccount) await getServer().createAccount({ email });
      const client = createClient();

      const startResponse = await client.post(startPath, { email, password: TEST_PASSWORD });
      const responses = [startResponse, await client.post('/auth/resend', startResponse.body)];
      for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
        const request = { ...startResponse.body, code: '000000', password: TEST_PASSWORD };
        responses.push(await client.post(confirmPath, request));
      }

      expect(Object.keys(startResponse.body)).toEqual(['challengeId']);
      expect(responses.map(summarizeResponse)).toEqual([
        '202',
        '204',
        ...Array(5).fill('400 invalidCode'),
        '400 codeExpired',
      ]);
    },
  );
});
