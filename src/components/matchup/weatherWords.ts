import type { GameInputs } from '../../domain/gameInputs';
import { isShut, type Roof } from '../../domain/parks';
import type { Units } from '../../domain/preferences';
import { type Wind, windDirection } from '../../domain/wind';
import { speedText } from '../../utils/formatNumbers';
import type { GlyphName } from '../common/Glyph';

interface NoWeather {
    title: string;
    text: string;
    icon: GlyphName;
}

export const ROOF_NAMES: Record<Roof, string> = {
    openAir: 'Open air',
    open: 'Roof open',
    closed: 'Retractable roof',
    unannounced: 'Retractable roof',
    dome: 'Fixed roof',
    unknown: 'Counted as a neutral park',
};

const UNAVAILABLE: NoWeather = { title: 'Weather unavailable', text: 'The wind counts 0.', icon: 'cloud-off-outline' };
const INDOORS = 'The weather plays no part.';

/** Why a game has no forecast, by its roof. */
export const NO_WEATHER: Record<Roof, NoWeather> = {
    openAir: UNAVAILABLE,
    open: UNAVAILABLE,
    unknown: UNAVAILABLE,
    dome: { title: 'Dome', text: INDOORS, icon: 'home-roof' },
    closed: { title: 'Roof closed', text: INDOORS, icon: 'home-roof' },
    unannounced: {
        title: 'Roof not announced',
        text: 'The wind counts 0 until the league says that it is open.',
        icon: 'clock-outline',
    },
};

// A wind within this of the line from home plate to center field is named for center field.
const CENTER_FIELD_DEG = 20;

export function missingWeatherNote({ weather, roof }: GameInputs): string | null {
    if (weather || isShut(roof)) return null;
    return `${NO_WEATHER[roof].title}, so the wind counts 0`;
}

/** "12 mph in". */
export function windText(wind: Wind, units: Units): string {
    return `${speedText(wind.speedKph, units)} ${windDirection(wind)}`;
}

function fieldAt(degreesRightOfCenter: number): string {
    if (Math.abs(degreesRightOfCenter) <= CENTER_FIELD_DEG) return 'center field';
    return degreesRightOfCenter > 0 ? 'right field' : 'left field';
}

/** "from center field". */
export function windPathText(wind: Wind): string {
    const { fieldAngle } = wind;
    const blowsRight = fieldAngle < 180;
    return {
        out: `to ${fieldAt(blowsRight ? fieldAngle : fieldAngle - 360)}`,
        in: `from ${fieldAt(fieldAngle - 180)}`,
        cross: blowsRight ? 'left to right' : 'right to left',
    }[windDirection(wind)];
}
