/** Runs of `items` that weigh at most `limit`; one that is heavier by itself is a run of its own. */
export function* chunksOf<T>(
  items: T[],
  limit: number,
  weightOf: (item: T) => number = () => 1,
): Generator<T[]> {
  let [chunk, weight] = [[] as T[], 0];
  for (const item of items) {
    if (chunk.length > 0 && weight + weightOf(item) > limit) {
      yield chunk;
      [chunk, weight] = [[], 0];
    }
    chunk.push(item);
    weight += weightOf(item);
  }
  if (chunk.length > 0) yield chunk;
}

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
