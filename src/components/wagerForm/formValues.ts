import { z } from 'zod';
import type { OddsFormat } from '../../domain/odds';
import type { Wager, WagerPick, WagerResult } from '../../domain/wager';
import { type Reading, readNote, readOdds, readStake, writeStake } from '../../domain/wagerLimits';
import type { WagerTerms } from '../../domain/wagerTerms';
import { oddsFieldText } from '../common/OddsField';

/** The form as it is typed. */
export interface FormValues {
    pick: WagerPick;
    odds: string;
    stake: string;
    note: string;
    status: WagerResult | 'automatic';
}

export function formValuesOf(start: Partial<Wager>, format: OddsFormat): FormValues {
    const { pick = 'NRFI', oddsAmerican, stake, note = '', status = 'pending', overridden } = start;
    return {
        pick,
        odds: oddsFieldText(oddsAmerican, format),
        stake: stake === undefined ? '' : writeStake(stake),
        note,
        status: overridden && status !== 'pending' ? status : 'automatic',
    };
}

function textReadBy<Value>(read: (text: string) => Reading<Value>): z.ZodType<Value, string> {
    return z.string().transform((text, context) => {
        const reading = read(text);
        if ('value' in reading) return reading.value;
        context.addIssue(reading.problem);
        return z.NEVER;
    });
}

export function formSchema({ oddsAmerican }: Partial<Wager>, format: OddsFormat): z.ZodType<WagerTerms, FormValues> {
    // −350 shows as 1.29, which reads back as −345. Odds that were not touched stay as they were.
    const readPrice = (text: string): Reading<number> =>
        oddsAmerican !== undefined && text === oddsFieldText(oddsAmerican, format)
            ? { value: oddsAmerican }
            : readOdds(text, format);
    return z
        .object({
            pick: z.enum(['NRFI', 'YRFI']),
            odds: textReadBy(readPrice),
            stake: textReadBy(readStake),
            note: textReadBy(readNote),
            status: z.enum(['automatic', 'won', 'lost', 'void']),
        })
        .transform(({ pick, odds, stake, note, status }) => ({
            pick,
            oddsAmerican: odds,
            stake,
            note,
            override: status === 'automatic' ? null : status,
        }));
}
