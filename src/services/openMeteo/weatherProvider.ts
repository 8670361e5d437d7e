import type { Day } from '../../domain/leagueDay';
import type { FirstPitch, WeatherReport } from '../../domain/weather';

export interface WeatherProvider {
    /** One request: the forecast for each first pitch of the day, and the reading now at each of their parks. */
    getWeather(day: Day, firstPitches: FirstPitch[]): Promise<WeatherReport>;
}
