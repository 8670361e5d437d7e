// Records with unremarkable values, so that a test shows only the ones that matter. Together they score 52: .72 × .72.
import type { Game } from '../src/domain/game';
import type { GameInputs } from '../src/domain/gameInputs';
import type { Pitcher, PitcherStats } from '../src/domain/pitchers';
import type { TeamSplits } from '../src/domain/teamSplits';
import type { Wager } from '../src/domain/wager';

export const TODAY = '2026-06-19';
export const MORNING = '2026-06-19T14:00:00.000Z';
export const FIRST_PITCH = '2026-06-19T23:10:00Z';

export const CLUB = {
    PIT: 134,
    DET: 116,
    KC: 118,
    TEX: 140,
    CLE: 114,
    SF: 137,
    HOU: 117,
    BAL: 110,
    CHC: 112,
    CWS: 145,
    AZ: 109,
    WSH: 120,
};

export const VENUE = {
    /** Comerica Park: open air, run factor 100, center field at 150°. */
    neutral: 2394,
    /** Daikin Park: run factor 100, center field at 343°. */
    retractable: 2392,
    /** Tropicana Field: run factor 94. */
    dome: 12,
};

/** 90 innings with a 4.20 ERA and a 1.30 WHIP. */
export const AVERAGE_PITCHING = { outs: 270, earnedRuns: 42, hits: 87, walks: 30, strikeouts: 88, homeRuns: 13, battersFaced: 400 };
export const AVERAGE_BATTING = { atBats: 2500, hits: 610, walks: 240, hitByPitch: 30, sacFlies: 20, totalBases: 1010 };

export function aGame(changes: Partial<Game> = {}): Game {
    return {
        gamePk: 1,
        date: TODAY,
        startTime: FIRST_PITCH,
        startTimeSet: true,
        awayTeamId: CLUB.PIT,
        homeTeamId: CLUB.DET,
        venueId: VENUE.neutral,
        awayPitcherId: 1,
        homePitcherId: 2,
        status: 'scheduled',
        firstInningRuns: { away: null, home: null },
        stage: 'regular',
        gameNumber: null,
        interruption: null,
        reason: null,
        makeUpDate: null,
        resumedFrom: null,
        announcedRoof: null,
        inning: null,
        teamNames: { away: 'Visitors', home: 'Hosts' },
        pitcherNames: { away: null, home: null },
        venueName: 'Some Park',
        ...changes,
    };
}

export function final(away: number | null, home: number | null): Partial<Game> {
    return { status: 'final', firstInningRuns: { away, home } };
}

export function live(part, outs, away = null, home = null, number = 1): Partial<Game> {
    return { status: 'live', inning: { number, part, outs }, firstInningRuns: { away, home } };
}

export function aPitcher(changes: Partial<Pitcher> = {}): Pitcher {
    return { playerId: 1, name: 'Abe Archer', lastName: 'Archer', hand: 'R', line: AVERAGE_PITCHING, ...changes };
}

export function aStarter(changes: Partial<PitcherStats> = {}): PitcherStats {
    return {
        ...aPitcher(),
        era: 4.2,
        whip: 1.3,
        inningsPitched: 90,
        season: 2026,
        firstInnings: null,
        fetchedAt: MORNING,
        ...changes,
    };
}

export function aTeam(changes: Partial<TeamSplits> = {}): TeamSplits {
    return {
        teamId: CLUB.PIT,
        season: 2026,
        opsVsL: 0.72,
        opsVsR: 0.72,
        line: AVERAGE_BATTING,
        gamesPlayed: 100,
        firstInningScoredGames: 27,
        firstInningAllowedGames: 27,
        firstInningRate: 0.27,
        firstInningRank: 1,
        recentRuns: [],
        fetchedAt: MORNING,
        ...changes,
    };
}

export function someInputs({
    awayStarter = aStarter(),
    homeStarter = aStarter({ playerId: 2 }),
    awayTeam = aTeam(),
    homeTeam = aTeam(),
    ...changes
} = {}): GameInputs {
    return {
        starterIds: { away: 1, home: 2 },
        starters: { away: awayStarter, home: homeStarter },
        teams: { away: awayTeam, home: homeTeam },
        battingLoaded: true,
        leagueFirstInningRate: 0.27,
        runFactor: 100,
        roof: 'openAir',
        weather: null,
        wind: null,
        ...changes,
    };
}

export function aWager(changes: Partial<Wager> = {}): Wager {
    return {
        id: 'a',
        gamePk: 1,
        gameLabel: 'PIT @ DET',
        gameDate: TODAY,
        gameNumber: null,
        pick: 'NRFI',
        oddsAmerican: -120,
        stake: 10,
        note: '',
        status: 'pending',
        overridden: false,
        profit: null,
        createdAt: MORNING,
        updatedAt: MORNING,
        ...changes,
    };
}

export function aDraft(changes: Partial<Wager> = {}) {
    const { id, profit, createdAt, updatedAt, ...draft } = aWager(changes);
    return draft;
}

/** Property tests are seeded, so that a failure can be repeated. */
export const SEEDED = { seed: 20270107, numRuns: 200 };
