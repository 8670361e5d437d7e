import { setTimeout as sleep } from 'node:timers/promises';
import { TODAY } from '../../../../test/builders';
import { aForecast } from '../../../../test/feedAnswers';
import { serveFeeds } from '../../../../test/feedServer';
import { createOpenMeteo } from '../openMeteo';

const feed = serveFeeds();
const HOUR = '2026-06-19T23:00:00.000Z';
const NORTH = { park: { venueId: 1, lat: 42.3, lon: -83 }, hour: HOUR };
const SOUTH = { park: { venueId: 2, lat: 29.8, lon: -95.4 }, hour: HOUR };

function weatherFrom(body, firstPitches, apiKey) {
    feed.reply = { body };
    return createOpenMeteo({ baseUrl: feed.url, apiKey }).getWeather(TODAY, firstPitches);
}

it('gives the hour of first pitch and the reading now, from the bare object that one park gets', async () => {
    expect(await weatherFrom(aForecast(), [NORTH])).toEqual({
        forecasts: [{ venueId: 1, tempC: 24, windSpeedKph: 20, windFromDeg: 330, observedAt: HOUR }],
        current: [{ venueId: 1, tempC: 18, windSpeedKph: 3, windFromDeg: 90, observedAt: '2026-06-19T14:00:00.000Z' }],
    });
});

it('asks for all parks in one request, each park once, over two days', async () => {
    await weatherFrom([aForecast(), aForecast()], [NORTH, SOUTH, NORTH]);
    expect(feed.requests.map(({ searchParams }) => Object.fromEntries(searchParams))).toMatchObject([
        { latitude: '42.3,29.8', longitude: '-83,-95.4', start_date: TODAY, end_date: '2026-06-20' },
    ]);
});

it('matches places to parks by position', async () => {
    const { forecasts } = await weatherFrom([aForecast(), aForecast({ temperature_2m: [35, 34, 33] })], [NORTH, SOUTH]);
    expect(forecasts).toMatchObject([
        { venueId: 1, tempC: 24 },
        { venueId: 2, tempC: 34 },
    ]);
});

it('has no forecast for a park whose hour holds a null', async () => {
    const { forecasts } = await weatherFrom([aForecast({ wind_speed_10m: [5, null, 8] }), aForecast()], [NORTH, SOUTH]);
    expect(forecasts).toMatchObject([{ venueId: 2 }]);
});

it('fails when the answer has fewer places than were asked for', async () => {
    await expect(weatherFrom([aForecast()], [NORTH, SOUTH])).rejects.toThrow('not in the expected shape');
});

it.each([
    ['a-key', 'a-key'],
    [undefined, null],
])('sends the key %p only if there is one', async (apiKey, sent) => {
    await weatherFrom(aForecast(), [NORTH], apiKey);
    expect(feed.requests[0].searchParams.get('apikey')).toBe(sent);
});

it('sends one request at a time', async () => {
    const receivedByEachAnswer = [];
    feed.reply = async () => {
        await sleep(30);
        receivedByEachAnswer.push(feed.requests.length);
        return { body: aForecast() };
    };
    const weather = createOpenMeteo({ baseUrl: feed.url });
    await Promise.all([weather.getWeather(TODAY, [NORTH]), weather.getWeather(TODAY, [SOUTH])]);
    expect(receivedByEachAnswer).toEqual([1, 2]);
});
