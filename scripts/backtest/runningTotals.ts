import type { ChanceInputs } from '../../src/domain/chance';
import { sumCounts } from '../../src/domain/counts';
import type { ScoreInputs } from '../../src/domain/halfFigures';
import { type Hand, NO_PITCHING, type PitchingLine } from '../../src/domain/pitchers';
import { roundHalfUp } from '../../src/domain/rounding';
import { type Side, SIDES } from '../../src/domain/sides';
import { type BattingLine, NO_BATTING, timesOnBase, timesUp } from '../../src/domain/teamSplits';
import type { BattingRecord, GameRecord, PitchingRecord } from './tables';

type TeamFigures = ScoreInputs['teams'][Side] & ChanceInputs['teams'][Side];

const NO_FIRST_INNINGS = { games: 0, scored: 0 };

/** As the league prints it: on-base and slugging are each rounded before they are added. */
function opsOf(line: BattingLine): number | null {
    if (line.atBats === 0) return null;
    return roundHalfUp(timesOnBase(line) / timesUp(line), 3) + roundHalfUp(line.totalBases / line.atBats, 3);
}

/** A season's counts so far. Rows are added as their days pass, so that no game has to sum the season again. */
export class RunningTotals {
    private readonly pitching = new Map<number, PitchingLine>();
    private readonly batting = new Map<string, BattingLine>();
    private readonly firstInnings = new Map<number, typeof NO_FIRST_INNINGS>();

    addPitching({ pitcher_id, outs, er, h, bb, so, hr, bf }: PitchingRecord): void {
        const line = { outs, earnedRuns: er, hits: h, walks: bb, strikeouts: so, homeRuns: hr, battersFaced: bf };
        this.pitching.set(pitcher_id, sumCounts(NO_PITCHING, [this.pitcher(pitcher_id), line]));
    }

    addBatting({ team_id, vs_hand, ab, h, doubles, triples, hr, bb, hbp, sf }: BattingRecord): void {
        const line = {
            atBats: ab,
            hits: h,
            walks: bb,
            hitByPitch: hbp,
            sacFlies: sf,
            totalBases: h + doubles + 2 * triples + 3 * hr,
        };
        this.batting.set(team_id + vs_hand, sumCounts(NO_BATTING, [this.against(vs_hand, team_id), line]));
    }

    addGame(game: GameRecord): void {
        for (const side of SIDES) {
            const teamId = game[`${side}_id`];
            const { games, scored } = this.firstInnings.get(teamId) ?? NO_FIRST_INNINGS;
            this.firstInnings.set(teamId, { games: games + 1, scored: scored + Number(game[`${side}_first`] > 0) });
        }
    }

    pitcher(playerId: number): PitchingLine {
        return this.pitching.get(playerId) ?? NO_PITCHING;
    }

    team(teamId: number): TeamFigures {
        const [left, right] = [this.against('L', teamId), this.against('R', teamId)];
        const { games, scored } = this.firstInnings.get(teamId) ?? NO_FIRST_INNINGS;
        return {
            opsVsL: opsOf(left),
            opsVsR: opsOf(right),
            line: sumCounts(NO_BATTING, [left, right]),
            gamesPlayed: games,
            firstInningRate: games > 0 ? scored / games : null,
        };
    }

    private against(hand: Hand, teamId: number): BattingLine {
        return this.batting.get(teamId + hand) ?? NO_BATTING;
    }
}
