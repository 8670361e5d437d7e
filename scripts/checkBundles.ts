// Reads what `expo export --source-maps` wrote. A source map lists every module that reached its bundle.
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { figure } from '../src/utils/formatNumbers';
import { runCommand } from './command';

interface ExportMetadata {
    fileMetadata: Record<string, { bundle: string }>;
}

const EXPORT_FOLDER = 'build/release';
const LARGEST_MB = 6;

async function readExported<Content>(path: string): Promise<Content> {
    return JSON.parse(await readFile(join(EXPORT_FOLDER, path), 'utf8')) as Content;
}

runCommand(async () => {
    const { fileMetadata } = await readExported<ExportMetadata>('metadata.json');
    for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
        const { sources } = await readExported<{ sources: string[] }>(`${bundle}.map`);
        const megabytes = (await stat(join(EXPORT_FOLDER, bundle))).size / 1e6;
        const fromDev = sources.filter((source) => /^\/(dev|test)\//.test(source));
        const iconSets = sources.filter((source) => /vector-icons.*\.ttf$/.test(source));
        console.log(`${platform}: ${figure(megabytes, 2)} MB, ${sources.length} modules`);

        if (!sources.includes('/index.tsx')) throw new Error(`The ${platform} source map does not list the release entry.`);
        if (fromDev.length > 0) throw new Error(`The ${platform} bundle holds ${fromDev.join(', ')}.`);
        if (iconSets.length !== 1)
            throw new Error(`The ${platform} bundle has ${iconSets.length} of the vector-icons fonts, not one.`);
        if (megabytes > LARGEST_MB) throw new Error(`The ${platform} bundle is over ${LARGEST_MB} MB.`);
    }
});
