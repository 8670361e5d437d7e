import { groupBy } from '../../utils/groupBy';
import type { Game } from '../game';
import type { WagerDraft } from '../wager';
import { matchRow } from './matchRow';
import type { RefusedRow, WagerFile } from './readWagerFile';

export interface ImportPlan {
    /** In the file's order. */
    toAdd: WagerDraft[];
    alreadyLogged: WagerDraft[];
    refused: RefusedRow[];
    unusedColumns: string[];
}

function betKey({ gamePk, gameDate, pick, oddsAmerican, stake }: WagerDraft): string {
    return [gamePk, gameDate, pick, oddsAmerican, stake].join();
}

/**
 * The drafts that the log already holds. Each logged wager answers for one row, so two equal rows are two wagers. Rows with
 * the same note pair off first; then the note is ignored, since it may have been edited in either place.
 */
function alreadyIn(log: WagerDraft[], drafts: WagerDraft[]): Set<WagerDraft> {
    const unpaired = groupBy(log, betKey);
    const paired = new Set<WagerDraft>();
    for (const needsSameNote of [true, false]) {
        for (const draft of drafts.filter((one) => !paired.has(one))) {
            const twins = unpaired.get(betKey(draft)) ?? [];
            const index = twins.findIndex(({ note }) => !needsSameNote || note === draft.note);
            if (index < 0) continue;
            twins.splice(index, 1);
            paired.add(draft);
        }
    }
    return paired;
}

export function planImport(file: WagerFile, games: Game[], log: WagerDraft[]): ImportPlan {
    const gamesByDay = groupBy(games, ({ date }) => date);
    const drafts: WagerDraft[] = [];
    const refused = [...file.refused];
    for (const row of file.rows) {
        const match = matchRow(row, gamesByDay.get(row.day) ?? []);
        if ('value' in match) drafts.push(match.value);
        else refused.push({ row: row.row, reason: match.problem });
    }

    const logged = alreadyIn(log, drafts);
    return {
        toAdd: drafts.filter((draft) => !logged.has(draft)),
        alreadyLogged: drafts.filter((draft) => logged.has(draft)),
        refused: refused.sort((a, b) => a.row - b.row),
        unusedColumns: file.unusedColumns,
    };
}
