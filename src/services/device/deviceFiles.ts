import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '../services';

export const deviceFiles: FileService = {
    async pickCsv() {
        // Any type is allowed: Android's providers give a CSV one of half a dozen, and would grey the file out.
        const { assets } = await getDocumentAsync();
        const picked = assets?.[0];
        if (!picked) return null;
        const file = new File(picked.uri);
        return { name: picked.name, size: file.size, text: () => file.text() };
    },
    async shareCsv(name, text) {
        const file = new File(Paths.cache, name);
        file.create({ overwrite: true });
        file.write(text);
        await shareAsync(file.uri, {
            mimeType: 'text/csv',
            UTI: 'public.comma-separated-values-text',
            dialogTitle: 'Export wagers',
        });
    },
};
