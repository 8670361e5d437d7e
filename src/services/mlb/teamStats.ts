import { z } from 'zod';
import { sumCounts } from '../../domain/counts';
import { NO_BATTING, type TeamBatting, type TeamTotals } from '../../domain/teamSplits';
import { tolerantList } from '../feedClient';

export const TEAM_STATS_FIELDS = 'stats,splits,team,id,split,code,stat,ops,atBats,hits,baseOnBalls,hitByPitch,sacFlies,totalBases';

const count = z.number().default(0);

// ".771" or "1.012", and ".---" with no at-bats.
const printedRate = z
    .string()
    .regex(/^\d*\.\d+$/)
    .transform(Number)
    .nullable()
    .catch(null);

const row = z
    .object({
        team: z.object({ id: z.number() }),
        split: z.object({ code: z.string() }).optional(),
        stat: z.object({
            ops: printedRate,
            atBats: count,
            hits: count,
            baseOnBalls: count,
            hitByPitch: count,
            sacFlies: count,
            totalBases: count,
        }),
    })
    .transform(({ team, split, stat: { ops, baseOnBalls, ...same } }) => ({
        teamId: team.id,
        against: split?.code,
        ops,
        line: { ...same, walks: baseOnBalls },
    }));

type Row = z.infer<typeof row>;

// Before Opening Day there are no rows.
const rowsAnswer = z
    .object({ stats: z.array(z.object({ splits: tolerantList(row).default([]) })) })
    .transform(({ stats }) => stats[0]?.splits ?? []);

function battingOf(teamId: number, rows: Row[]): TeamBatting {
    const own = rows.filter((one) => one.teamId === teamId);
    const opsOf = (code: string): number | null => own.find(({ against }) => against === code)?.ops ?? null;
    const lines = own.map(({ line }) => line);
    return { teamId, opsVsL: opsOf('vl'), opsVsR: opsOf('vr'), line: sumCounts(NO_BATTING, lines) };
}

export const teamBattingAnswer: z.ZodType<TeamBatting[]> = rowsAnswer.transform((rows) => {
    const teamIds = new Set(rows.map(({ teamId }) => teamId));
    return [...teamIds].map((teamId) => battingOf(teamId, rows));
});

// This answer is kept for good, so an empty one must not pass for a season that was played.
export const teamTotalsAnswer: z.ZodType<TeamTotals[]> = rowsAnswer
    .refine((rows) => rows.length > 0)
    .transform((rows) => rows.map(({ teamId, line }) => ({ teamId, line })));
