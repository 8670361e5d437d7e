import { spawn } from 'node:child_process';

export interface DevServer {
    url: string;
    stop: () => void;
}

// Not Metro's usual port, so that `npm run dev` can stay running.
const PORT = '8097';

export function startDevServer(): Promise<DevServer> {
    const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev', '--go', '--offline', '--port', PORT], {
        env: { ...process.env, CI: '1' },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    return new Promise((resolve, reject) => {
        metro.once('exit', (code) => reject(new Error(`Metro stopped with code ${code}. Is port ${PORT} in use?`)));
        metro.stdout.on('data', (output) => {
            if (String(output).includes('Waiting on')) resolve({ url: `http://localhost:${PORT}`, stop: () => metro.kill() });
        });
    });
}
