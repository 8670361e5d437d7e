import { groupBy } from '../utils/groupBy';
import { type PlayedHalf, type TeamFirstInnings, teamFirstInnings } from './firstInningRecords';
import type { Hand } from './pitchers';
import { TEAMS } from './teams';

export interface BattingLine {
    atBats: number;
    hits: number;
    walks: number;
    hitByPitch: number;
    sacFlies: number;
    totalBases: number;
}

export interface TeamTotals {
    teamId: number;
    /** Against both hands. */
    line: BattingLine;
}

export interface TeamBatting extends TeamTotals {
    /** Null with no at-bats against that hand. */
    opsVsL: number | null;
    opsVsR: number | null;
}

/** A club as it stood on one morning. */
export interface TeamSplits extends TeamBatting, Omit<TeamFirstInnings, 'gamesPlayed'> {
    season: number;
    /** Null when the season's first innings could not be loaded. */
    gamesPlayed: number | null;
    /** 1 for the club that scores most often in the first. Equal rates share a rank. */
    firstInningRank: number | null;
    /** When the oldest answer behind these figures came. Null when there is none. */
    fetchedAt: string | null;
}

/** What is known of a whole season on one morning. A part that could not be loaded is null. */
export interface SeasonFigures {
    season: number;
    batting: TeamBatting[] | null;
    halves: PlayedHalf[] | null;
    fetchedAt: string | null;
}

export const NO_BATTING: BattingLine = { atBats: 0, hits: 0, walks: 0, hitByPitch: 0, sacFlies: 0, totalBases: 0 };

export function timesOnBase({ hits, walks, hitByPitch }: BattingLine): number {
    return hits + walks + hitByPitch;
}

export function timesUp({ atBats, walks, hitByPitch, sacFlies }: BattingLine): number {
    return atBats + walks + hitByPitch + sacFlies;
}

export function unrankedSplits(teamId: number, { season, batting, halves, fetchedAt }: SeasonFigures): TeamSplits {
    const own = batting?.find((team) => team.teamId === teamId) ?? { teamId, opsVsL: null, opsVsR: null, line: NO_BATTING };
    const record = teamFirstInnings(teamId, halves ?? []);
    return { ...own, ...record, gamesPlayed: halves ? record.gamesPlayed : null, season, firstInningRank: null, fetchedAt };
}

/** All 30 clubs, ranked by how often they score in the first. */
export function leagueSplits(figures: SeasonFigures): TeamSplits[] {
    // Sorted out once, so that each club reads its own games and not the whole season's.
    const batted = groupBy(figures.halves ?? [], (half) => half.battingTeamId);
    const pitched = groupBy(figures.halves ?? [], (half) => half.pitchingTeamId);
    const clubs = TEAMS.map(({ teamId }) => {
        const halves = figures.halves && [...(batted.get(teamId) ?? []), ...(pitched.get(teamId) ?? [])];
        return unrankedSplits(teamId, { ...figures, halves });
    });
    const rankOf = (rate: number): number => 1 + clubs.filter((other) => (other.firstInningRate ?? 0) > rate).length;
    return clubs.map((club) => ({ ...club, firstInningRank: club.firstInningRate === null ? null : rankOf(club.firstInningRate) }));
}

export function opsAgainst(hand: Hand, team: Pick<TeamBatting, 'opsVsL' | 'opsVsR'>): number | null {
    return hand === 'L' ? team.opsVsL : team.opsVsR;
}

export function allowedRate({ gamesPlayed, firstInningAllowedGames }: TeamSplits): number | null {
    return gamesPlayed ? firstInningAllowedGames / gamesPlayed : null;
}
