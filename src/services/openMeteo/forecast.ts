import { millisecondsInSecond } from 'date-fns/constants';
import { z } from 'zod';
import type { Park } from '../../domain/parks';
import type { Weather, WeatherReport } from '../../domain/weather';

export const WEATHER_VARIABLES = 'temperature_2m,wind_speed_10m,wind_direction_10m';

const value = z.number().nullish();
const values = z.array(value);

const reading = z.object({ time: z.number(), temperature_2m: value, wind_speed_10m: value, wind_direction_10m: value });

const place = z.object({
    hourly: z.object({ time: z.array(z.number()), temperature_2m: values, wind_speed_10m: values, wind_direction_10m: values }),
    current: reading.optional(),
});

type Reading = z.infer<typeof reading>;
type Place = z.infer<typeof place>;

function hourlyReadings({ hourly }: Place): Reading[] {
    return hourly.time.map((time, index) => ({
        time,
        temperature_2m: hourly.temperature_2m[index],
        wind_speed_10m: hourly.wind_speed_10m[index],
        wind_direction_10m: hourly.wind_direction_10m[index],
    }));
}

/** Null when any of the three values is missing. */
function weatherOf({ venueId }: Park, { time, ...measured }: Reading): Weather | null {
    const { temperature_2m: tempC = null, wind_speed_10m: windSpeedKph = null, wind_direction_10m: windFromDeg = null } = measured;
    if (tempC === null || windSpeedKph === null || windFromDeg === null) return null;
    return { venueId, tempC, windSpeedKph, windFromDeg, observedAt: new Date(time * millisecondsInSecond).toISOString() };
}

// Coordinates come back moved to the model's grid, so places are matched to parks by position.
function reportOf(parks: Park[], places: Place[]): WeatherReport {
    const weatherFrom = (readingsOf: (one: Place) => Reading[]): Weather[] =>
        parks.flatMap((park, index) => readingsOf(places[index]!).flatMap((one) => weatherOf(park, one) ?? []));
    return { forecasts: weatherFrom(hourlyReadings), current: weatherFrom(({ current }) => (current ? [current] : [])) };
}

/** Several parks are answered with an array, and a single park with a bare object. */
export function forecastAnswer(parks: Park[]): z.ZodType<WeatherReport> {
    return z
        .preprocess((answer) => [answer].flat(), z.array(place).length(parks.length))
        .transform((places) => reportOf(parks, places));
}
