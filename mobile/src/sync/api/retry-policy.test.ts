import { ApiError } from './api-error';
import { calculateRetryDelayMs, isRetryableError } from './retry-policy';

function buildError(details) {
  return new ApiError({ code: 'invalidResponse', message: 'Request failed', ...details });
}

afterEach(() => jest.restoreAllMocks());

describe('isRetryableError', () => {
  it.each([
    [undefined, true],
    [408, true],
    [429, true],
    [500, true],
    [503, true],
    [400, false],
    [401, false],
    [413, false],
  ])('for status %s returns %s', (status, expected) => {
    expect(isRetryableError(buildError({ status }))).toBe(expected);
  });

  it('returns false for an error that is not from a request', () => {
    expect(isRetryableError(new Error('database or disk is full'))).toBe(false);
  });
});

describe('calculateRetryDelayMs', () => {
  it.each([
    [0, 2000],
    [1, 4000],
    [5, 64_000],
    [8, 300_000],
    [5000, 300_000],
  ])('for retry %i waits up to %i ms', (retryIndex, expectedMs) => {
    jest.spyOn(Math, 'random').mockReturnValue(0);

    expect(calculateRetryDelayMs(retryIndex, buildError())).toBe(expectedMs);
  });

  it('shortens the delay at random', () => {
    jest.spyOn(Math, 'random').mockReturnValue(0.5);

    expect(calculateRetryDelayMs(1, buildError())).toBe(3000);
  });

  it('waits at least as long as the server asks', () => {
    expect(calculateRetryDelayMs(0, buildError({ status: 429, retryAfterSeconds: 60 }))).toBe(
      60_000,
    );
  });
});
