/** The server's time and the phone's two clocks at one moment, in milliseconds. */
export interface ClockReading {
  serverTime: number;
  wallTime: number;
  uptime: number;
}

// Later than every deadline, so an attempt stays locked until the server reports its time.
const UNKNOWN_TIME = Number.MAX_SAFE_INTEGER;

export function readPhoneClocks(): Omit<ClockReading, 'serverTime'> {
  // React Native's performance.now() counts from boot, so it also spans a restart of the app.
  return { wallTime: Date.now(), uptime: performance.now() };
}

/**
 * The wall clock can be set back, and uptime stands still while the phone sleeps, so the one that
 * has advanced further counts. If both went back, the phone rebooted with an earlier date.
 */
export function estimateServerTime(reading: ClockReading): number {
  const { wallTime, uptime } = readPhoneClocks();
  const elapsedMs = Math.max(wallTime - reading.wallTime, uptime - reading.uptime);
  return elapsedMs < 0 ? UNKNOWN_TIME : reading.serverTime + elapsedMs;
}
