import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface SeededRandom {
  /** Both bounds are inclusive. */
  getInteger: (min: number, max: number) => number;
  pickElement: <Element>(elements: readonly Element[]) => Element;
}

export function createSeededRandom(seed: number): SeededRandom {
  const generator = xoroshiro128plus(seed);
  return {
    getInteger: (min, max) => uniformInt(generator, min, max),
    pickElement(elements) {
      const element = elements[uniformInt(generator, 0, elements.length - 1)];
      if (element === undefined) throw new Error('pickElement requires a non-empty elements array');
      return element;
    },
  };
}
