import isEqual from 'fast-deep-equal';
import { type Game, hasBegun, starterIdsOf } from './game';
import type { GameInputs } from './gameInputs';
import { hasStatsOf } from './gaps';
import { roofOf } from './parks';
import { bySide, SIDES, type Sides } from './sides';

/** The inputs that a game is scored from, with how it came by them. */
export interface KeptInputs {
    inputs: GameInputs;
    /** When the inputs last changed. */
    keptAt: string;
    frozen: boolean;
    takenAfterFirstPitch: boolean;
    /** The latest starter shown for each side, remembered while the schedule names none. */
    shownStarterIds: Sides<number | null>;
    starterChanged: boolean;
}

interface Load {
    at: Date;
    scheduleFailed: boolean;
}

/** Whole inputs have that morning's stats, the starters who took the mound and the roof as announced. */
function areWhole(inputs: GameInputs, game: Game): boolean {
    return hasStatsOf(game.date, inputs) && isEqual(inputs.starterIds, starterIdsOf(game)) && inputs.roof === roofOf(game);
}

function replaceInputs(game: Game, kept: KeptInputs | undefined, inputs: GameInputs, now: Date): KeptInputs {
    const before = kept?.shownStarterIds ?? inputs.starterIds;
    const after = bySide((side) => inputs.starterIds[side] ?? before[side]);
    const changedNow = SIDES.some((side) => before[side] !== null && before[side] !== after[side]);
    return {
        inputs,
        keptAt: kept && isEqual(kept.inputs, inputs) ? kept.keptAt : now.toISOString(),
        frozen: hasBegun(game) && areWhole(inputs, game),
        takenAfterFirstPitch: hasBegun(game),
        shownStarterIds: after,
        starterChanged: changedNow || (kept?.starterChanged ?? false),
    };
}

/**
 * What a game keeps after a load. Before first pitch the latest inputs replace the kept ones. From first pitch on, whole
 * inputs never change, and a game that had none takes the first whole ones that come.
 */
export function keepInputs(game: Game, kept: KeptInputs | undefined, latest: GameInputs, load: Load): KeptInputs {
    if (!kept) return replaceInputs(game, kept, latest, load.at);
    if (kept.frozen) return kept;
    if (hasBegun(game) && areWhole(kept.inputs, game)) return { ...kept, frozen: true };
    // The schedule can drop a rain-out's starters. Its card keeps the score that it had.
    if (game.status === 'postponed' && hasStatsOf(game.date, kept.inputs)) return kept;
    // Without the schedule, a game past its start may have begun unseen.
    if (load.scheduleFailed && load.at >= new Date(game.startTime)) return kept;
    return replaceInputs(game, kept, latest, load.at);
}
