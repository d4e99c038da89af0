const jsonLengths = new WeakMap<object, number>();

/** Cached by identity, because a push needs it both to validate and to store a record. */
export function getJsonLength(record: object): number {
  const length = jsonLengths.get(record) ?? JSON.stringify(record).length;
  jsonLengths.set(record, length);
  return length;
}
