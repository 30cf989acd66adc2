export interface AxisScale {
  minimum: number;
  maximum: number;
  /** Evenly spaced, from `minimum` to `maximum`. */
  ticks: number[];
}

const MAXIMUM_SECTION_COUNT = 3;
const STEP_FACTORS = [1, 2, 5, 10, 20];
/** The least step as a share of the highest value, so that a small change does not look large. */
const MINIMUM_STEP_RATIO = 0.07;

/** Returns an axis with round ticks that encloses `values`, none of which may be negative. */
export function calculateAxisScale(values: readonly number[]): AxisScale {
  const highestValue = Math.max(0, ...values);
  if (highestValue === 0) return { minimum: 0, maximum: 1, ticks: [0, 1] };

  const lowestValue = Math.min(...values);
  const minimumStep = highestValue * MINIMUM_STEP_RATIO;
  const padding = highestValue === lowestValue ? minimumStep / 2 : 0;
  const lowerBound = lowestValue - padding;
  const upperBound = highestValue + padding;

  const countSections = (step: number): number =>
    Math.ceil(upperBound / step) - Math.floor(lowerBound / step);
  const exactStep = Math.max(minimumStep, (upperBound - lowerBound) / MAXIMUM_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const candidateSteps = STEP_FACTORS.map((factor) => factor * magnitude);
  const step = Math.min(
    ...candidateSteps.filter(
      (candidate) => candidate >= exactStep && countSections(candidate) <= MAXIMUM_SECTION_COUNT,
    ),
  );

  const sectionCount = countSections(step);
  const minimum = Math.floor(lowerBound / step) * step;
  return {
    minimum,
    maximum: minimum + sectionCount * step,
    ticks: Array.from({ length: sectionCount + 1 }, (_, index) => minimum + index * step),
  };
}
