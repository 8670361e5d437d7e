// Binary fractions put 1.005 a hair under the half, so `toFixed` and a bare `Math.round` would take it down.
const HAIR = 1e-7;

export function roundHalfUp(value: number, places = 0): number {
    const scale = 10 ** places;
    return Math.round(value * scale + HAIR) / scale;
}
