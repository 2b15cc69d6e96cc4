/** Repeatable choices (mulberry32), so that a seed names a whole run. */
export function seededRandom(seed) {
  let state = seed;

  function bits() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return (mixed ^ (mixed >>> 14)) >>> 0;
  }

  const fraction = () => bits() / 2 ** 32;
  const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));
  const hex = () => bits().toString(16).padStart(8, '0');

  return {
    fraction,
    between,
    chance: (share) => fraction() < share,
    pick: (options) => options[between(0, options.length - 1)],
    id() {
      const [a, b, c, d] = [hex(), hex(), hex(), hex()];
      return [a, b.slice(4), `4${b.slice(1, 4)}`, `8${c.slice(1, 4)}`, c.slice(4) + d].join('-');
    },
  };
}
