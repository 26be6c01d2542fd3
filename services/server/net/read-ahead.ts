/** Asks for each item while the one before it is being used. */
export async function* readAhead<T>(source: AsyncIterable<T>): AsyncGenerator<T> {
  const iterator = source[Symbol.asyncIterator]();
  for (let next = await iterator.next(); !next.done;) {
    const pending = iterator.next();
    // Its failure is met in the next round, unless the reader has stopped by then.
    pending.catch(() => {});
    yield next.value;
    next = await pending;
  }
}
