/** A clock that runs, and that a test can move. */
export function testClock(start?: Date) {
  let offset = start ? start.getTime() - Date.now() : 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (ms: number) => void (offset += ms),
    set: (date: Date) => void (offset = date.getTime() - Date.now()),
  };
}
