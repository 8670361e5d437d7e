import type { FileService, PickedFile } from '../../src/services/services';

/** A phone with one file on it: the one last shared, or the one put here. */
export class StandInFiles implements FileService {
    file: { name: string; text: string } | null = null;

    async pickCsv(): Promise<PickedFile | null> {
        if (!this.file) return null;
        const { name, text } = this.file;
        return { name, size: new TextEncoder().encode(text).length, text: async () => text };
    }

    async shareCsv(name: string, text: string): Promise<void> {
        this.file = { name, text };
    }
}
