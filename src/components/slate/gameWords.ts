import {
    firstInningOuts,
    type FirstInningResult,
    firstInningResult,
    isInFirstInning,
    OUTS_IN_AN_INNING,
} from '../../domain/firstInning';
import { type Game, type Inning, type Interruption, isResumption, type Stage } from '../../domain/game';
import type { Matchup } from '../../domain/matchup';
import type { Side } from '../../domain/sides';
import { localTime, shortDate } from '../../utils/formatDates';
import { ordinal } from '../../utils/formatNumbers';
import { dotted } from '../../utils/joinParts';

export const PITCHER_TBD = 'Pitcher TBD';

const RESULT_NAMES: Record<FirstInningResult, string> = { noRun: 'No run', runScored: 'Run scored' };

const INNING_PARTS: Record<Inning['part'], string> = { top: 'Top', middle: 'Middle', bottom: 'Bottom', end: 'End' };
const INTERRUPTIONS: Record<Interruption, string> = { delayed: 'Delayed', suspended: 'Suspended', cancelled: 'Cancelled' };
const STAGES: Record<Stage, string | null> = {
    regular: null,
    postseason: 'Postseason',
    spring: 'Spring training',
    exhibition: 'Exhibition',
    allStar: 'All-Star Game',
};

export function gameNumberText({ gameNumber }: Pick<Game, 'gameNumber'>): string | null {
    return gameNumber === null ? null : `Game ${gameNumber}`;
}

export function startText(game: Game): string {
    if (game.startTimeSet) return localTime(game.startTime, game.date);
    return game.gameNumber === 2 ? 'After game 1' : 'Time TBD';
}

export function isInPlay(game: Game): boolean {
    return game.status === 'live' && !game.interruption;
}

function progressText(game: Game): string {
    const { inning, makeUpDate, reason } = game;
    const interruption = game.interruption && dotted(INTERRUPTIONS[game.interruption], reason);
    switch (game.status) {
        case 'scheduled':
            return dotted(startText(game), interruption);
        case 'live':
            return dotted(interruption, inning && `${INNING_PARTS[inning.part]} ${ordinal(inning.number)}`);
        case 'final':
            return 'Final';
        case 'postponed':
            return dotted(interruption ?? dotted('Postponed', reason), makeUpDate && `Make-up ${shortDate(makeUpDate)}`);
    }
}

/** "1:10 PM · Game 1", "Top 3rd" or "Postponed · Rain · Make-up Aug 18". */
export function statusText(game: Game): string {
    return dotted(isResumption(game) && 'Resumed', progressText(game), gameNumberText(game), STAGES[game.stage]);
}

/** "4 of 6 outs" until the first inning is decided, then its result. */
export function firstInningText(game: Game): string | null {
    if (isResumption(game)) return null;
    const result = firstInningResult(game);
    if (result) return RESULT_NAMES[result];
    return isInFirstInning(game) ? `${firstInningOuts(game)} of ${OUTS_IN_AN_INNING} outs` : null;
}

/** "Skenes (R)". Until his stats are in, the schedule's name for him. */
export function starterText({ game, analysis }: Matchup, side: Side): string {
    const starter = analysis?.inputs.starters[side];
    if (!starter) return game.pitcherNames[side] ?? PITCHER_TBD;
    return starter.hand ? `${starter.lastName} (${starter.hand})` : starter.lastName;
}

export function warningsOf({ analysis }: Matchup): string[] {
    const warnings: string[] = [];
    if (analysis?.newStarter) warnings.push('New starter');
    if (analysis && !analysis.prediction.complete) warnings.push('Incomplete');
    return warnings;
}

/** A side's first-inning runs. The feed has no count for a half until it scores or ends, so the side at bat shows 0. */
export function runsText(game: Game, side: Side): string {
    const isAtBat = isInFirstInning(game) && game.inning?.part === (side === 'away' ? 'top' : 'bottom');
    return String(game.firstInningRuns[side] ?? (isAtBat ? 0 : '–'));
}
