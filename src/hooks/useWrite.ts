import { useRef, useState } from 'react';
import { wordsFor } from '../utils/errors';
import { confirmByTouch } from '../utils/haptics';
import { useFlash } from './useFlash';
import { useSingleRun } from './useSingleRun';

export interface Write {
    write: (task: () => Promise<void>) => Promise<void>;
    isWriting: boolean;
    problem: string | undefined;
}

/** One change to the log. It is confirmed only after it is stored, can be tried again if it fails, and is never made twice. */
export function useWrite(messages: { done: string; failed: string }, onDone: () => void): Write {
    const flash = useFlash();
    const { isRunning, run } = useSingleRun();
    const [problem, setProblem] = useState<string>();
    // A sheet still takes taps while it slides away.
    const isDone = useRef(false);

    async function attempt(task: () => Promise<void>): Promise<void> {
        if (isDone.current) return;
        try {
            await task();
        } catch (error) {
            setProblem(wordsFor(error, messages.failed));
            return;
        }
        isDone.current = true;
        confirmByTouch();
        flash(messages.done);
        onDone();
    }

    return { write: (task) => run(() => attempt(task)), isWriting: isRunning, problem };
}
