import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

export async function waitUntil(condition, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(
        `Condition still false after timeoutMs=${timeoutMs}: ${condition}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
