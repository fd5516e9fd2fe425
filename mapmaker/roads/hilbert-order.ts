const SIDE = 2 ** 16;

function hilbertKey(x: number, y: number): number {
  let key = 0;
  for (let half = SIDE / 2; half > 0; half >>= 1) {
    const isRight = (x & half) > 0;
    const isUp = (y & half) > 0;
    key += half * half * ((isRight ? 3 : 0) ^ (isUp ? 1 : 0));
    if (!isUp) {
      const flip = isRight ? SIDE - 1 : 0;
      const turnedX = y ^ flip;
      y = x ^ flip;
      x = turnedX;
    }
  }
  return key;
}

/** The indexes of the points along a Hilbert curve, so that any run of them lies close together. */
export function hilbertOrder(xs: Int32Array, ys: Int32Array): Int32Array {
  const least = (values: Int32Array): number => values.reduce((a, b) => Math.min(a, b));
  const most = (values: Int32Array): number => values.reduce((a, b) => Math.max(a, b));
  const [west, south] = [least(xs), least(ys)];
  const scale = (SIDE - 1) / Math.max(1, most(xs) - west, most(ys) - south);
  // Each 64-bit word is a key above an index, which the native sort handles with no comparator.
  const halves = new Uint32Array(2 * xs.length);
  for (let i = 0; i < xs.length; i++) {
    halves[2 * i] = i;
    halves[2 * i + 1] = hilbertKey(Math.floor((xs[i] - west) * scale), Math.floor((ys[i] - south) * scale));
  }
  new BigUint64Array(halves.buffer).sort();
  return new Int32Array(xs.length).map((_, i) => halves[2 * i]);
}
