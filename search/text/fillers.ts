/** English words that hold a sentence together, and say nothing about which entry is meant. */
const FILLERS = new Set(
  `a about after again all also am an and any are as at be because been before being but by can could did didnt do does
  doesnt dont for from get got had has have he her hers him his how i if im in into is isnt it its just me my of off on
  once only or our out she should so some something than that the their them then there these they theyre thing this
  those to too up us very was wasnt we were what whats when where which while who whom whose why will with would you
  your`.split(/\s+/),
);

export function isFiller(word: string): boolean {
  return FILLERS.has(word);
}
