// The log is stored in pages. Android cannot read back a value over about 2 MB, and iOS rewrites all small values
// together, so neither one key nor a key for each wager would do.
import type { Wager } from '../../domain/wager';

export interface LedgerPage {
    number: number;
    wagers: Wager[];
    /** Records that could not be read. They are written back as they were found. */
    damaged: unknown[];
}

export interface Ledger {
    pages: LedgerPage[];
    /** Pages that could not be read at all. Nothing is written to them. */
    unreadablePages: number[];
}

const PAGE_SIZE = 50;

/** The pages that take the new wagers: first those with room, then new ones. */
export function pagesAfterAdding({ pages, unreadablePages }: Ledger, wagers: Wager[]): LedgerPage[] {
    const roomIn = (page: LedgerPage): number => PAGE_SIZE - page.wagers.length - page.damaged.length;
    const withRoom = pages.filter((page) => roomIn(page) > 0);
    let lastNumber = Math.max(0, ...pages.map(({ number }) => number), ...unreadablePages);

    const changed: LedgerPage[] = [];
    let placed = 0;
    while (placed < wagers.length) {
        const page = withRoom.shift() ?? { number: ++lastNumber, wagers: [], damaged: [] };
        const taken = wagers.slice(placed, placed + roomIn(page));
        changed.push({ ...page, wagers: [...page.wagers, ...taken] });
        placed += taken.length;
    }
    return changed;
}

/** The pages on which `revise` changed something. It returns the same wager to leave it, or null to remove it. */
export function pagesAfterRevising({ pages }: Ledger, revise: (wager: Wager) => Wager | null): LedgerPage[] {
    return pages.flatMap((page) => {
        const revised = page.wagers.map(revise);
        if (revised.every((wager, index) => wager === page.wagers[index])) return [];
        return { ...page, wagers: revised.filter((wager) => wager !== null) };
    });
}
