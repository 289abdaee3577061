/** A phone's keyboard activates any focused control by itself. */
export function pressOnSpace(_press: () => void): object {
  return {};
}
