import * as z from 'zod/mini';

export const calendarDateSchema = z.iso.date();
export const calendarMonthSchema = z.string().check(z.regex(/^\d{4}-(0[1-9]|1[0-2])$/));
export const timeOfDaySchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
export const timestampSchema = z.iso.datetime();
