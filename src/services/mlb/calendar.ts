import { z } from 'zod';
import type { SeasonCalendar } from '../../domain/seasonCalendar';

const season = z.object({ springStartDate: z.iso.date().optional(), regularSeasonStartDate: z.iso.date().optional() });

export const calendarAnswer: z.ZodType<SeasonCalendar> = z
    .object({ seasons: z.array(season) })
    .transform(({ seasons: [plan] }) => ({
        springStart: plan?.springStartDate ?? null,
        openingDay: plan?.regularSeasonStartDate ?? null,
    }));
