import {
  forEachInChunks,
  mapInChunks,
  runToCompletion,
  scaleProgress,
  scaleWork,
} from './chunked-work';

const items = Array.from({ length: 1250 }, (_, index) => index);

describe('forEachInChunks', () => {
  it('reports progress after each chunk', async () => {
    const onProgress = jest.fn();

    await forEachInChunks(items, () => {}, onProgress);

    expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
  });

  it('lets a pending timer run after the first chunk', async () => {
    let visitCount = 0;
    const visitCountAtTimer = new Promise((resolve) => setTimeout(() => resolve(visitCount), 0));

    await forEachInChunks(items, () => (visitCount += 1));

    expect(await visitCountAtTimer).toBe(500);
  });
});

describe('mapInChunks', () => {
  it('passes the index in the whole array', async () => {
    expect(await mapInChunks(items, (_, index) => index)).toEqual(items);
  });
});

describe('scaleProgress', () => {
  it('maps a phase onto its interval', () => {
    const onProgress = jest.fn();

    scaleProgress(onProgress, 0.5, 1)(0.5);

    expect(onProgress).toHaveBeenCalledWith(0.75);
  });
});

function* countInTwoChunks() {
  yield 0.5;
  yield 1;
  return 2;
}

describe('scaleWork', () => {
  it('maps nested work onto its interval', () => {
    expect([...scaleWork(countInTwoChunks(), 0.5, 1)]).toEqual([0.75, 1]);
  });

  it('returns the result of the nested work', () => {
    expect(runToCompletion(scaleWork(countInTwoChunks(), 0.5, 1))).toBe(2);
  });
});
