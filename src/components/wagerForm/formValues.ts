import { z } from 'zod';
import type { Game } from '../../domain/game';
import type { OddsFormat } from '../../domain/odds';
import type { Wager, WagerPick, WagerResult } from '../../domain/wager';
import { MESSAGES, type Reading, readNote, readOdds, readStake, writeStake } from '../../domain/wagerLimits';
import type { WagerTerms } from '../../domain/wagerTerms';
import { oddsFieldText } from '../common/OddsField';

/** The form as it is typed. */
export interface FormValues {
    /** The game chosen in the picker. Null when the form opened with its game fixed. */
    game: Game | null;
    pick: WagerPick;
    odds: string;
    stake: string;
    note: string;
    status: WagerResult | 'automatic';
}

export function formValuesOf(start: Partial<Wager>, format: OddsFormat): FormValues {
    const { pick = 'NRFI', oddsAmerican, stake, note = '', status = 'pending', overridden } = start;
    return {
        game: null,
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

export function formSchema({ gamePk, oddsAmerican }: Partial<Wager>, format: OddsFormat): z.ZodType<WagerTerms, FormValues> {
    // −350 shows as 1.29, which reads back as −345. Odds that were not touched stay as they were.
    const readPrice = (text: string): Reading<number> =>
        oddsAmerican !== undefined && text === oddsFieldText(oddsAmerican, format)
            ? { value: oddsAmerican }
            : readOdds(text, format);
    return z
        .object({
            game: z.custom<Game | null>().refine((game) => game !== null || gamePk !== undefined, MESSAGES.game),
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
