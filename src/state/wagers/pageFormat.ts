// The stored form of a page. Users' logs are in it: a change needs a new version and a tested migration from this one.
import { z } from 'zod';
import type { Wager } from '../../domain/wager';
import { isValidOdds } from '../../domain/wagerLimits';
import { readJson } from '../../utils/json';
import type { LedgerPage } from './ledgerPages';

const VERSION = 1;

const storedPage = z.object({ version: z.literal(VERSION), wagers: z.array(z.unknown()) });

const storedWager: z.ZodType<Wager> = z.object({
    id: z.string(),
    gamePk: z.number(),
    gameLabel: z.string(),
    gameDate: z.iso.date(),
    gameNumber: z.number().nullable(),
    pick: z.enum(['NRFI', 'YRFI']),
    oddsAmerican: z.number().refine(isValidOdds),
    stake: z.number().positive(),
    note: z.string(),
    status: z.enum(['pending', 'won', 'lost', 'void']),
    overridden: z.boolean(),
    profit: z.number().nullable(),
    createdAt: z.string(),
    updatedAt: z.string(),
});

export function pageToText({ wagers, damaged }: LedgerPage): string {
    return JSON.stringify({ version: VERSION, wagers: [...wagers, ...damaged] });
}

/** Null for a page that is cut short or is of a version that this release does not know. */
export function pageFromText(number: number, text: string | null): LedgerPage | null {
    const stored = readJson(text, storedPage);
    if (!stored) return null;
    const page: LedgerPage = { number, wagers: [], damaged: [] };
    for (const record of stored.wagers) {
        const wager = storedWager.safeParse(record);
        if (wager.success) page.wagers.push(wager.data);
        else page.damaged.push(record);
    }
    return page;
}
