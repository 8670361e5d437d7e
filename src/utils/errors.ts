/** An error whose message is written for the user. */
export class Refusal extends Error {}

export function messageOf(error: unknown): string {
    return error instanceof Error ? error.message : String(error);
}

/** A refusal's own words, or the fallback for any other error. */
export function wordsFor(error: unknown, fallback: string): string {
    return error instanceof Refusal ? error.message : fallback;
}
