import { useRef, useState } from 'react';

interface SingleRun {
    isRunning: boolean;
    run: (task: () => Promise<void>) => Promise<void>;
}

/** Ignores a task while an earlier one is running, so that a double tap buys or saves once. */
export function useSingleRun(): SingleRun {
    // A second tap can land before the state has redrawn the button, so the guard is a ref.
    const guard = useRef(false);
    const [isRunning, setIsRunning] = useState(false);

    async function run(task: () => Promise<void>): Promise<void> {
        if (guard.current) return;
        guard.current = true;
        setIsRunning(true);
        try {
            await task();
        } finally {
            guard.current = false;
            setIsRunning(false);
        }
    }

    return { isRunning, run };
}
