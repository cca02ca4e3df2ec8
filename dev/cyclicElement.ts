/** The element at `index`, wrapping around the end of `list`. */
export function getCyclicElement<Element>(list: readonly Element[], index: number): Element {
  const element = list[index % list.length];
  if (element === undefined) {
    throw new Error('list is empty');
  }
  return element;
}
