import type { ColorName } from '../../styles/palette';

export function signColor(amount: number): ColorName {
    if (amount === 0) return 'dim';
    return amount > 0 ? 'gain' : 'loss';
}
