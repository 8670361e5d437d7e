import { messageOf } from '../src/utils/errors';

/** Runs a script. If it fails, it says why in one line and exits 1. */
export function runCommand(main: () => Promise<void>): void {
    main().catch((error: unknown) => {
        console.error(messageOf(error).replace(/\s*\n\s*/g, ' '));
        process.exitCode = 1;
    });
}

/** The first row is the header. */
export function printTable(rows: string[][]): void {
    const widthOf = (column: number): number => Math.max(...rows.map((row) => row[column]?.length ?? 0));
    for (const row of rows)
        console.log(
            row
                .map((cell, column) => cell.padEnd(widthOf(column)))
                .join('  ')
                .trimEnd()
        );
}
