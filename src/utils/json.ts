import type { z } from 'zod';

/** Null when the text is missing, is not JSON, or does not fit the schema. */
export function readJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
    try {
        return schema.parse(JSON.parse(text ?? ''));
    } catch {
        return null;
    }
}
