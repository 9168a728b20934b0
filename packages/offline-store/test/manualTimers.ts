import type { Timers } from '../src';

export class ManualTimers implements Timers {
  private readonly calls = new Set<{ callback: () => void; delayMs: number }>();

  scheduleCall(callback: () => void, delayMs: number) {
    const call = { callback, delayMs };
    this.calls.add(call);
    return () => void this.calls.delete(call);
  }

  listDelays() {
    return [...this.calls].map(({ delayMs }) => delayMs);
  }

  runScheduledCalls() {
    const calls = [...this.calls];
    this.calls.clear();
    calls.forEach(({ callback }) => callback());
  }
}
