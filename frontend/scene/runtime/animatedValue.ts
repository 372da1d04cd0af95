export interface AnimatedValue<Value> {
  getValue(): Value;
  isAnimating(): boolean;
  setValue(value: Value): void;
  /** `computeValue` receives the elapsed fraction of `durationMs`, from 0 to 1. */
  animate(durationMs: number, computeValue: (fraction: number) => Value): void;
}

export function easeInOut(fraction: number): number {
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}

/** A value that is a function of the clock, so that a slow frame does not lengthen its animation. */
export function createAnimatedValue<Value>(initialValue: Value): AnimatedValue<Value> {
  let animation = { startTimeMs: 0, durationMs: 0, computeValue: (_fraction: number) => initialValue };

  function computeFraction(): number {
    const elapsedMs = performance.now() - animation.startTimeMs;
    return elapsedMs < animation.durationMs ? elapsedMs / animation.durationMs : 1;
  }

  function animate(durationMs: number, computeValue: (fraction: number) => Value): void {
    animation = { startTimeMs: performance.now(), durationMs, computeValue };
  }

  return {
    getValue: () => animation.computeValue(computeFraction()),
    isAnimating: () => computeFraction() < 1,
    setValue: (value) => animate(0, () => value),
    animate,
  };
}
