import { shiftDay } from '../../domain/leagueDay';
import { forecastFor } from '../../domain/weather';
import { createQueue } from '../../utils/queue';
import { createFeedClient, type FeedAddress } from '../feedClient';
import { forecastAnswer, WEATHER_VARIABLES } from './forecast';
import type { WeatherProvider } from './weatherProvider';

export const OPEN_METEO_URL = 'https://api.open-meteo.com';

interface OpenMeteoAddress extends FeedAddress {
    /** For Open-Meteo's paid plan, which has its own host. */
    apiKey?: string;
}

export function createOpenMeteo({ apiKey, ...address }: OpenMeteoAddress): WeatherProvider {
    const get = createFeedClient(address);
    // Open-Meteo refuses a client's second request while its first is running.
    const inTurn = createQueue();
    return {
        async getWeather(day, firstPitches) {
            const parks = [...new Set(firstPitches.map(({ park }) => park))];
            const query = {
                latitude: parks.map(({ lat }) => lat).join(','),
                longitude: parks.map(({ lon }) => lon).join(','),
                hourly: WEATHER_VARIABLES,
                current: WEATHER_VARIABLES,
                wind_speed_unit: 'kmh',
                timeformat: 'unixtime',
                timezone: 'GMT',
                start_date: day,
                // A night game falls on the next day in UTC.
                end_date: shiftDay(day, 1),
                apikey: apiKey,
            };
            const { forecasts, current } = await inTurn(() => get('/v1/forecast', query, forecastAnswer(parks)));
            return { forecasts: firstPitches.flatMap((firstPitch) => forecastFor(firstPitch, forecasts) ?? []), current };
        },
    };
}
