import { getRandomBytes } from 'expo-crypto';
import { v4 as uuid } from 'uuid';

const UUID_BYTES = 16;

// Hermes has no Web Crypto for uuid to draw on.
export function randomId(): string {
    return uuid({ random: getRandomBytes(UUID_BYTES) });
}
