/** How long after a tap a second one on the same spot counts as a tremor. */
export const ECHO_MS = 600;
/** For keys that are tapped in quick succession, such as letters and digits. */
export const SHORT_ECHO_MS = 200;
const ECHO_RADIUS = 60;

export interface Tap {
  at: number;
  /** Missing for a key press, which then counts as the same spot as any other. */
  point?: { x: number; y: number };
}

/** Says whether a tap is meant; one that is blocks its spot for `echoMs`. */
export type TapGuard = (tap: Tap, echoMs: number) => boolean;

function isSameSpot({ point: a }: Tap, { point: b }: Tap): boolean {
  return a && b ? Math.hypot(a.x - b.x, a.y - b.y) <= ECHO_RADIUS : a === b;
}

export function createTapGuard(): TapGuard {
  let last: { tap: Tap; echoMs: number } | null = null;
  return (tap, echoMs) => {
    if (last && Math.abs(tap.at - last.tap.at) < last.echoMs && isSameSpot(tap, last.tap)) {
      return false;
    }
    last = { tap, echoMs };
    return true;
  };
}
