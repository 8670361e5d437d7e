export type Field =
    | 'date'
    | 'game'
    | 'away'
    | 'home'
    | 'gameNumber'
    | 'pick'
    | 'odds'
    | 'stake'
    | 'market'
    | 'winLoss'
    | 'result'
    | 'status'
    | 'setByHand'
    | 'note'
    | 'gameId';

/** Where each field is, as an index into a row. */
export type Columns = Partial<Record<Field, number>>;

// The best name comes first. "Bet" and "Wager" are the pick unless the file has a better column for it, and then the stake.
const HEADINGS: [Field, string[]][] = [
    ['date', ['game date', 'event date', 'date', 'day']],
    ['game', ['matchup', 'match up', 'game', 'match', 'event', 'teams', 'fixture']],
    ['away', ['away', 'away team', 'visitor', 'visitors', 'visiting team', 'road', 'road team']],
    ['home', ['home', 'home team']],
    ['gameNumber', ['game number', 'game no', 'doubleheader', 'dh']],
    ['pick', ['pick', 'nrfi yrfi', 'selection', 'side', 'bet', 'play', 'market', 'bet type', 'type', 'wager']],
    ['odds', ['odds', 'american odds', 'odds american', 'us odds', 'decimal odds', 'price', 'line']],
    [
        'stake',
        [
            'stake',
            'staked',
            'risk',
            'risked',
            'amount',
            'bet amount',
            'wager amount',
            'bet size',
            'wagered',
            'units risked',
            'wager',
            'bet',
            'units',
        ],
    ],
    ['market', ['market', 'prop', 'bet', 'bet type', 'type', 'description']],
    ['winLoss', ['w l', 'w l p', 'win loss']],
    ['result', ['result', 'outcome']],
    ['status', ['status']],
    ['setByHand', ['set by hand']],
    ['note', ['note', 'notes', 'comment', 'comments', 'memo']],
    ['gameId', ['game id']],
];

/** "Stake ($)", "STAKE" and "stake:" are one heading, and so are "Game #", "game_number" and "GameNumber". */
function plainHeading(heading: string): string {
    return heading
        .normalize('NFKC')
        .toLowerCase()
        .replace('#', 'number')
        .replace(/\(.*\)|\[.*\]|[^a-z0-9]/g, '');
}

export function columnsOf(header: string[]): Columns {
    const unclaimed = header.map(plainHeading);
    const columns: Columns = {};
    for (const [field, names] of HEADINGS) {
        const index = names.map((name) => unclaimed.indexOf(plainHeading(name))).find((found) => found >= 0);
        if (index === undefined) continue;
        columns[field] = index;
        unclaimed[index] = '';
    }
    return columns;
}

/** What makes the header unusable, or null if nothing does. */
export function headerProblem(header: string[], columns: Columns): string | null {
    const has = (field: Field): boolean => field in columns;
    const required = {
        Date: has('date'),
        Game: has('game') || (has('away') && has('home')),
        Pick: has('pick'),
        Odds: has('odds'),
        Stake: has('stake'),
    };
    const missing = Object.entries(required).flatMap(([name, isThere]) => (isThere ? [] : name));
    if (missing.length > 0) return `there is no ${missing.join(' or ')} column.`;

    const headings = header.map(plainHeading);
    const doubled = Object.values(columns).find((index) => headings.lastIndexOf(headings[index] ?? '') !== index);
    return doubled === undefined ? null : `there are two ${header[doubled]} columns. Rename or remove one.`;
}

export function unusedHeadings(header: string[], columns: Columns): string[] {
    const used = Object.values(columns);
    return header.filter((heading, index) => heading !== '' && !used.includes(index));
}
