import type { Sides } from '../sides';
import { teamIdsNamed } from './clubNames';

/** A game as a row names it. */
export interface NamedGame {
    text: string;
    /** The clubs that each name can mean. Null unless two clubs are named. */
    teamIds: Sides<number[]> | null;
    /** "DET @ KC" says who was at home. "DET vs KC" does not. */
    namesHome: boolean;
    gameNumber: number | null;
    /** Only the app's own export has it. */
    gamePk: number | null;
}

const GAME_NUMBER = /[\s,·-]*\(?(?:\b(?:game|gm|g|dh)\.?\s*|#|\()([12])\b\)?/i;
const BETWEEN_CLUBS = /@|\bat\b|\b(?:versus|vs|v)\b\.?|[-–—/]/gi;
const AWAY_AT_HOME = /^(@|at)$/i;

/** Tries each separator in turn, since "D-backs" holds one too. */
function clubsIn(text: string): Pick<NamedGame, 'teamIds' | 'namesHome'> {
    for (const { 0: separator, index } of text.matchAll(BETWEEN_CLUBS)) {
        const away = teamIdsNamed(text.slice(0, index));
        const home = teamIdsNamed(text.slice(index + separator.length));
        if (away.length > 0 && home.length > 0) return { teamIds: { away, home }, namesHome: AWAY_AT_HOME.test(separator) };
    }
    return { teamIds: null, namesHome: false };
}

export function readNamedGame(text: string, gameNumberCell: string, gameIdCell: string): NamedGame {
    const gameNumber = GAME_NUMBER.exec(text)?.[1] ?? /^\D*([12])(\.0+)?\D*$/.exec(gameNumberCell)?.[1];
    return {
        text,
        ...clubsIn(text.replace(GAME_NUMBER, '')),
        gameNumber: gameNumber ? Number(gameNumber) : null,
        gamePk: /^\d+$/.test(gameIdCell) ? Number(gameIdCell) : null,
    };
}
