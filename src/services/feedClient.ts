import { create } from 'axios';
import { z } from 'zod';

export interface FeedAddress {
    baseUrl: string;
    timeoutMs?: number;
}

type Query = Record<string, string | number | undefined>;

/** Rejects on a timeout, a refusal, or an answer that does not fit the schema. */
export type FeedClient = <Answer>(path: string, query: Query, schema: z.ZodType<Answer>) => Promise<Answer>;

const TIMEOUT_MS = 10_000;

export function createFeedClient({ baseUrl, timeoutMs = TIMEOUT_MS }: FeedAddress): FeedClient {
    const http = create({ baseURL: baseUrl, timeout: timeoutMs, withCredentials: false });
    return async (path, query, schema) => {
        const response = await http.get<unknown>(path, { params: query });
        const answer = schema.safeParse(response.data);
        if (!answer.success) throw new Error(`The answer from ${path} is not in the expected shape`);
        return answer.data;
    };
}

/** A list in which one odd item is dropped and does not fail the rest. If every item is odd, the answer is of the wrong shape. */
export function tolerantList<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
    return z
        .array(item.nullable().catch(null))
        .refine((items) => items.length === 0 || items.some((one) => one !== null))
        .transform((items) => items.filter((one) => one !== null));
}
