import type { Day } from './leagueDay';
import type { Sides } from './sides';

/** The first inning of one finished regular-season game. */
export interface PlayedFirstInning {
    gamePk: number;
    /** The day the game ended, which for a suspended game is not the day it began. */
    date: Day;
    teamIds: Sides<number>;
    starterIds: Sides<number | null>;
    runs: Sides<number>;
}

export interface MonthOfFirstInnings {
    played: PlayedFirstInning[];
    /** No game of the month is still to be played or finished. */
    allOver: boolean;
}

export interface PlayedHalf {
    battingTeamId: number;
    pitchingTeamId: number;
    starterId: number | null;
    runs: number;
}

export interface TeamFirstInnings {
    gamesPlayed: number;
    firstInningScoredGames: number;
    firstInningAllowedGames: number;
    /** Null with no games. */
    firstInningRate: number | null;
    /** The runs that it scored in its last ten first innings, oldest first. */
    recentRuns: number[];
}

export interface StarterFirstInnings {
    starts: number;
    scoreless: number;
    /** The first-inning runs against him in his last five starts, oldest first. */
    recentRuns: number[];
}

const RECENT_GAMES = 10;
const RECENT_STARTS = 5;

/** Both halves of every game finished before the day, oldest first. A game listed twice counts once, on the later day. */
export function halvesBefore(day: Day, played: PlayedFirstInning[]): PlayedHalf[] {
    const lastListings = new Map(played.map((game) => [game.gamePk, game]));
    const halves: PlayedHalf[] = [];
    for (const { date, teamIds, starterIds, runs } of lastListings.values()) {
        if (date >= day) continue;
        halves.push(
            { battingTeamId: teamIds.away, pitchingTeamId: teamIds.home, starterId: starterIds.home, runs: runs.away },
            { battingTeamId: teamIds.home, pitchingTeamId: teamIds.away, starterId: starterIds.away, runs: runs.home }
        );
    }
    return halves;
}

function countScoring(halves: PlayedHalf[]): number {
    return halves.filter(({ runs }) => runs > 0).length;
}

export function scoringRate(halves: PlayedHalf[]): number | null {
    return halves.length > 0 ? countScoring(halves) / halves.length : null;
}

export function teamFirstInnings(teamId: number, halves: PlayedHalf[]): TeamFirstInnings {
    const batted = halves.filter((half) => half.battingTeamId === teamId);
    return {
        gamesPlayed: batted.length,
        firstInningScoredGames: countScoring(batted),
        firstInningAllowedGames: countScoring(halves.filter((half) => half.pitchingTeamId === teamId)),
        firstInningRate: scoringRate(batted),
        recentRuns: batted.slice(-RECENT_GAMES).map(({ runs }) => runs),
    };
}

export function starterFirstInnings(playerId: number, halves: PlayedHalf[]): StarterFirstInnings {
    const pitched = halves.filter((half) => half.starterId === playerId);
    return {
        starts: pitched.length,
        scoreless: pitched.length - countScoring(pitched),
        recentRuns: pitched.slice(-RECENT_STARTS).map(({ runs }) => runs),
    };
}
