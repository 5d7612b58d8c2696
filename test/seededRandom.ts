import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

export function createSeededRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // The first outputs of neighbouring seeds are correlated; the jump discards them.
  generator.jump();
  return () => uniformFloat64(generator);
}
