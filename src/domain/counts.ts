/** Adds up lines of counting stats, column by column. `empty` names the columns. */
export function sumCounts<Column extends string>(
    empty: Record<Column, number>,
    lines: Record<NoInfer<Column>, number>[]
): Record<Column, number> {
    const total = { ...empty };
    for (const line of lines) {
        for (const column in total) total[column] += line[column];
    }
    return total;
}
