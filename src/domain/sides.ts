export type Side = 'away' | 'home';
export type Sides<T> = Record<Side, T>;

export type Half = 'top' | 'bottom';
export type Halves<T> = Record<Half, T>;

export const SIDES: readonly Side[] = ['away', 'home'];
export const HALVES: readonly Half[] = ['top', 'bottom'];

export const BATTING_SIDE: Halves<Side> = { top: 'away', bottom: 'home' };
export const PITCHING_SIDE: Halves<Side> = { top: 'home', bottom: 'away' };

export function bySide<T>(valueOf: (side: Side) => T): Sides<T> {
    return { away: valueOf('away'), home: valueOf('home') };
}
