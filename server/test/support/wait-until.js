import { vi } from 'vitest';

/** Repeats `assertion` until it passes. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 30_000, interval: 10 });
}
