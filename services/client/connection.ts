import { createStore } from 'zustand/vanilla';

type Connection = {
  /** Whether the latest request got a reply. */
  reachable: boolean;
  /** How many reads have been waiting for longer than a person would. */
  slowReads: number;
};

export const connection = createStore<Connection>(() => ({ reachable: true, slowReads: 0 }));

const SLOW_MS = 4000;

/** Counts the read as slow for as long as it is overdue. */
export async function watchRead<Result>(read: Promise<Result>): Promise<Result> {
  const count = (change: number): void =>
    connection.setState(({ slowReads }) => ({ slowReads: slowReads + change }));
  let slow = false;
  const timer = setTimeout(() => {
    slow = true;
    count(1);
  }, SLOW_MS);
  try {
    return await read;
  } finally {
    clearTimeout(timer);
    if (slow) count(-1);
  }
}
