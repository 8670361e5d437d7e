import { createServer } from 'node:http';

/**
 * A server on loopback for the tests of one file. `reply` is an answer or a function from the URL to one; an answer is
 * `{ status, body }`, or null to leave the request hanging.
 */
export function serveFeeds() {
    const feed = { url: '', requests: [], reply: null };
    const server = createServer(async (request, response) => {
        const url = new URL(request.url, feed.url);
        feed.requests.push(url);
        const answer = typeof feed.reply === 'function' ? await feed.reply(url) : feed.reply;
        if (answer)
            response
                .writeHead(answer.status ?? 200)
                .end(typeof answer.body === 'string' ? answer.body : JSON.stringify(answer.body));
    });
    beforeAll(async () => {
        await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
        feed.url = `http://127.0.0.1:${server.address().port}`;
    });
    beforeEach(() => void (feed.requests = []));
    afterAll(() => server.close().closeAllConnections());
    return feed;
}

export const FAULTS = [
    ['a timeout', null],
    ['a 500', { status: 500, body: { messageNumber: 1, message: 'Internal error occurred' } }],
    ['a 429', { status: 429, body: { error: true, reason: 'Too many requests' } }],
    ['a page of HTML', { body: '<html><body>Sign in to the Wi-Fi</body></html>' }],
    ['an empty object', { body: {} }],
];
