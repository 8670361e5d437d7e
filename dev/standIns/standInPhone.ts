import type { Services } from '../../src/services/services';
import { createMemoryStorage } from './memoryStorage';
import { StandInBilling } from './standInBilling';
import { StandInFiles } from './standInFiles';
import { StandInNetwork } from './standInNetwork';

/** Every service but the two feeds. */
export interface StandInPhone extends Omit<Services, 'stats' | 'weather'> {
    billing: StandInBilling;
    network: StandInNetwork;
    files: StandInFiles;
}

/** A phone with nothing stored on it, in plain JavaScript, for the dev entry, the scripts and the tests. */
export function createStandInPhone(now: () => Date): StandInPhone {
    const network = new StandInNetwork();
    let lastId = 0;
    return {
        billing: new StandInBilling(network, now),
        storage: createMemoryStorage(),
        secureStorage: createMemoryStorage(),
        network,
        files: new StandInFiles(),
        now,
        newId: () => `wager-${++lastId}`,
    };
}
