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
