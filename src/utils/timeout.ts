export function withTimeout<Result>(work: Promise<Result>, limitMs: number): Promise<Result> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error(`No answer in ${limitMs} ms`)), limitMs);
        work.finally(() => clearTimeout(timer)).then(resolve, reject);
    });
}
