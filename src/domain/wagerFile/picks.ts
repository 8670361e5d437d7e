import type { WagerPick } from '../wager';
import type { Reading } from '../wagerLimits';

// These are matched against `plain` text, in which "Under 0.5" is "under0.5".
const NRFI = /^(nrfi|noruns?(inthe)?((first|1st)(inning)?)?)$/;
const YRFI = /^(yrfi|(yes)?runs?(inthe)?((first|1st)(inning)?)?)$/;
const UNDER_A_HALF = /^u(nder)?0?[.,]5$/;
const OVER_A_HALF = /^o(ver)?0?[.,]5$/;
const RUN_IN_THE_FIRST = /^(yrfi|(first|1st)(inning)?(total)?(runs?)?|(total)?runs?(scored)?(inthe)?(first|1st)(inning)?)$/;

function plain(text: string): string {
    return text.toLowerCase().replace(/[^a-z\d.,]|[.,](?!\d)/g, '');
}

function pickOf(pick: string, market: string): WagerPick | null {
    if (NRFI.test(pick)) return 'NRFI';
    if (YRFI.test(pick)) return 'YRFI';

    const isFirstInningMarket = NRFI.test(market) || RUN_IN_THE_FIRST.test(market);
    if (market !== '' && !isFirstInningMarket) return null;
    if (UNDER_A_HALF.test(pick)) return 'NRFI';
    if (OVER_A_HALF.test(pick)) return 'YRFI';

    // "Yes" is NRFI in a market named NRFI, and the opposite in one that asks whether a run scores. Alone it says neither.
    if (!isFirstInningMarket) return null;
    if (pick === 'yes') return NRFI.test(market) ? 'NRFI' : 'YRFI';
    if (pick === 'no') return NRFI.test(market) ? 'YRFI' : 'NRFI';
    return null;
}

/** `market` is the row's Market cell, and empty if it has none. */
export function readPickCell(pick: string, market: string): Reading<WagerPick> {
    const value = pickOf(plain(pick), plain(market));
    if (value) return { value };
    if (pick === '') return { problem: 'there is no pick.' };
    return { problem: `"${market ? `${market}: ${pick}` : pick}" is not an NRFI or YRFI pick.` };
}
