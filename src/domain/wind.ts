import type { Park } from './parks';
import type { Weather } from './weather';

export type WindDirection = 'out' | 'in' | 'cross';

export interface Wind {
    speedKph: number;
    /** Where it blows to, in degrees clockwise from center field. The arrow, the word and the effect all come from this. */
    fieldAngle: number;
}

const OUT_WITHIN_DEG = 45;
const IN_FROM_DEG = 135;

export function windAt({ cfBearing }: Pick<Park, 'cfBearing'>, weather: Pick<Weather, 'windSpeedKph' | 'windFromDeg'>): Wind {
    const toward = weather.windFromDeg + 180;
    return { speedKph: weather.windSpeedKph, fieldAngle: (toward - cfBearing + 360) % 360 };
}

export function windDirection({ fieldAngle }: Wind): WindDirection {
    const offCenter = Math.min(fieldAngle, 360 - fieldAngle);
    if (offCenter <= OUT_WITHIN_DEG) return 'out';
    if (offCenter >= IN_FROM_DEG) return 'in';
    return 'cross';
}

/** The speed, plus when it blows out and minus when it blows in. A cross wind, or none, is 0. */
export function windOutKph(wind: Wind | null): number {
    if (!wind) return 0;
    return { out: wind.speedKph, in: -wind.speedKph, cross: 0 }[windDirection(wind)];
}
