/** The indexes of some small whole scores, from the highest score down. Ties keep their order. */
export function descending(scores: Int32Array): Int32Array {
  const { length } = scores;
  let highest = 0;
  for (let at = 0; at < length; at++) if (scores[at] > highest) highest = scores[at];
  // A counting sort: each score's first place is the number of higher ones.
  const places = new Int32Array(highest + 2);
  for (let at = 0; at < length; at++) places[highest - scores[at] + 1]++;
  for (let rank = 1; rank <= highest; rank++) places[rank] += places[rank - 1];
  const order = new Int32Array(length);
  for (let at = 0; at < length; at++) order[places[highest - scores[at]]++] = at;
  return order;
}
