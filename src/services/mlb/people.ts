import { z } from 'zod';
import { sumCounts } from '../../domain/counts';
import type { Day } from '../../domain/leagueDay';
import { NO_PITCHING, type Pitcher, type PitchingLine } from '../../domain/pitchers';
import { tolerantList } from '../feedClient';

export const PEOPLE_FIELDS = [
    'people,id,fullName,useLastName,pitchHand,code,stats,splits,date,gameType',
    'stat,outs,earnedRuns,hits,baseOnBalls,strikeOuts,homeRuns,battersFaced',
].join(',');

const REGULAR_SEASON = 'R';

const pitchingLine: z.ZodType<PitchingLine> = z
    .object({
        outs: z.number(),
        earnedRuns: z.number(),
        hits: z.number(),
        baseOnBalls: z.number(),
        strikeOuts: z.number().default(0),
        homeRuns: z.number().default(0),
        battersFaced: z.number().default(0),
    })
    .transform(({ baseOnBalls, strikeOuts, ...same }) => ({ ...same, walks: baseOnBalls, strikeouts: strikeOuts }));

const split = z.object({ date: z.iso.date().optional(), gameType: z.string().default(REGULAR_SEASON), stat: pitchingLine });

type Split = z.infer<typeof split>;

const peopleAnswer = z.object({
    people: tolerantList(
        z.object({
            id: z.number(),
            fullName: z.string(),
            useLastName: z.string().optional(),
            pitchHand: z
                .object({ code: z.enum(['L', 'R']) })
                .nullable()
                .catch(null),
            // Absent for a pitcher who has not appeared that season.
            stats: z.array(z.object({ splits: z.array(split).default([]) })).default([]),
        })
    ),
});

function pitchersAnswer(lineOf: (splits: Split[]) => PitchingLine): z.ZodType<Pitcher[]> {
    return peopleAnswer.transform(({ people }) =>
        people.map((person) => ({
            playerId: person.id,
            name: person.fullName,
            lastName: person.useLastName ?? person.fullName,
            hand: person.pitchHand?.code ?? null,
            line: lineOf(person.stats[0]?.splits ?? []),
        }))
    );
}

/** The log's own ERA and WHIP take in the day's game, so the morning's line is summed from the rows before it. */
export function gameLogsAnswer(before: Day): z.ZodType<Pitcher[]> {
    return pitchersAnswer((log) => {
        const earlier = log.filter(({ date, gameType }) => date && date < before && gameType === REGULAR_SEASON);
        const lines = earlier.map(({ stat }) => stat);
        return sumCounts(NO_PITCHING, lines);
    });
}

/** A traded pitcher has his total first, then a split for each club. */
export const seasonLinesAnswer: z.ZodType<Pitcher[]> = pitchersAnswer(([total]) => total?.stat ?? NO_PITCHING);
