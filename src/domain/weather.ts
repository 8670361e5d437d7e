import { millisecondsInHour } from 'date-fns/constants';
import type { Game } from './game';
import { isShut, type Park, parkOf, roofOf } from './parks';

export interface Weather {
    venueId: number;
    tempC: number;
    windSpeedKph: number;
    windFromDeg: number;
    /** The hour that a forecast is for, or the time of a reading. */
    observedAt: string;
}

export interface WeatherReport {
    forecasts: Weather[];
    current: Weather[];
}

/** Where and when a game needs a forecast. */
export interface FirstPitch {
    park: Park;
    hour: string;
}

const HOURS_FROM_GAME_1_TO_GAME_2 = 3.5;

function expectedStart(game: Game, slate: Game[]): number | null {
    if (game.startTimeSet) return Date.parse(game.startTime);
    const opener = slate.find((other) => other.gameNumber === 1 && other.venueId === game.venueId);
    if (game.gameNumber !== 2 || !opener?.startTimeSet) return null;
    return Date.parse(opener.startTime) + HOURS_FROM_GAME_1_TO_GAME_2 * millisecondsInHour;
}

/** Null when a forecast is of no use: the park or the time is not known, or the roof is known to be shut. */
export function firstPitchOf(game: Game, slate: Game[]): FirstPitch | null {
    const park = parkOf(game);
    const start = expectedStart(game, slate);
    if (!park || start === null || isShut(roofOf(game))) return null;
    const nearestHour = Math.round(start / millisecondsInHour) * millisecondsInHour;
    return { park, hour: new Date(nearestHour).toISOString() };
}

export function forecastFor({ park, hour }: FirstPitch, forecasts: Weather[]): Weather | null {
    return forecasts.find(({ venueId, observedAt }) => venueId === park.venueId && observedAt === hour) ?? null;
}
