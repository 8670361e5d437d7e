import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

/** Runs one of scripts/ as its npm command does. */
export function runScript(name, ...args) {
    return new Promise((resolve) => {
        execFile(process.execPath, ['--import', 'tsx', `scripts/${name}.ts`, ...args], (error, stdout, stderr) =>
            resolve({ exitCode: error?.code ?? 0, stdout, stderr })
        );
    });
}

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

/** A temporary folder with these files, each given as its lines. */
export function folderWith(files) {
    const folder = mkdtempSync(join(tmpdir(), 'six-outs-'));
    folders.push(folder);
    for (const [name, lines] of Object.entries(files)) {
        mkdirSync(dirname(join(folder, name)), { recursive: true });
        writeFileSync(join(folder, name), lines.join('\n'));
    }
    return folder;
}
