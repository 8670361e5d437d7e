import type { NetworkService } from '../../src/services/services';

export class StandInNetwork implements NetworkService {
    online = true;
    private readonly listeners = new Set<(online: boolean) => void>();

    async isOnline(): Promise<boolean> {
        return this.online;
    }

    onChange(listener: (online: boolean) => void): () => void {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }

    setOnline(online: boolean): void {
        this.online = online;
        this.listeners.forEach((listener) => listener(online));
    }

    /** Answers as a request would: not at all while offline. */
    async reach<Answer>(answer: () => Answer): Promise<Answer> {
        if (!this.online) throw new Error('Network Error');
        return answer();
    }
}
