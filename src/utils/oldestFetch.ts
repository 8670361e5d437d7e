/** When the oldest of these records was fetched. Null if none of them has been. */
export function oldestFetch(records: ({ fetchedAt: string | null } | null | undefined)[]): string | null {
    return records.flatMap((record) => record?.fetchedAt ?? []).sort()[0] ?? null;
}
