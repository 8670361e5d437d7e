import parks from '../data/parks.json';
import type { Game } from './game';

export interface Park {
    venueId: number;
    name: string;
    lat: number;
    lon: number;
    /** 100 is neutral. */
    runFactor: number;
    /** Degrees from home plate to center field. */
    cfBearing: number;
    roofType: 'open' | 'retractable' | 'dome';
}

/** What is over the field for one game. `unknown` is a park outside the 30. */
export type Roof = 'openAir' | 'open' | 'closed' | 'unannounced' | 'dome' | 'unknown';

export const NEUTRAL_RUN_FACTOR = 100;

export const PARKS = parks as readonly Park[];

export const PARK_FACTOR_SOURCE = 'Run factors are Baseball Savant’s, for 2024–2026. That of Sutter Health Park is an estimate.';

export function parkOf({ venueId }: Pick<Game, 'venueId'>): Park | undefined {
    return PARKS.find((park) => park.venueId === venueId);
}

export function roofOf(game: Game): Roof {
    const park = parkOf(game);
    if (!park) return 'unknown';
    if (park.roofType === 'retractable') return game.announcedRoof ?? 'unannounced';
    return park.roofType === 'dome' ? 'dome' : 'openAir';
}

/** A retractable roof counts as open only once the league says so. */
export function letsWeatherIn(roof: Roof): boolean {
    return roof === 'openAir' || roof === 'open';
}

export function isShut(roof: Roof): boolean {
    return roof === 'dome' || roof === 'closed';
}
