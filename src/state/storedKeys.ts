import type { KeyValueStorage } from '../services/services';

export async function keysUnder(prefix: string, storage: KeyValueStorage): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
}

/** Every stored value under a prefix, with the rest of its key. */
export async function readUnder(prefix: string, storage: KeyValueStorage): Promise<{ name: string; text: string | null }[]> {
    const pairs = await storage.multiGet(await keysUnder(prefix, storage));
    return pairs.map(([key, text]) => ({ name: key.slice(prefix.length), text }));
}
