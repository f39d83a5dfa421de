import * as z from 'zod/mini';

import type {
  Offer,
  OfferBundle,
  OfferChartSummary,
  Program,
  Sailing,
  SailingDetails,
  Ship,
} from '../../../core/api/types';
import { calendarDateSchema, calendarMonthSchema } from '../../../core/dates/dateSchemas';

// `satisfies` ties each schema to the type that is generated from the server's OpenAPI file.

const stringListSchema = z.array(z.string());

const chartSummaryShape = { code: z.string(), month: calendarMonthSchema, series: z.string() };

export const chartListSchema = z.object({
  charts: z.array(z.object(chartSummaryShape) satisfies z.ZodMiniType<OfferChartSummary>),
});

const tierSchema = z.object({
  code: z.string(),
  name: z.string(),
  rank: z.int(),
  minPoints: z.int(),
  cabinTypes: stringListSchema,
  offerCode: z.string(),
  sailingCount: z.nullable(z.int()),
});

const chartSchema = z.object({
  ...chartSummaryShape,
  tiers: z.array(tierSchema),
  pdfUrl: z.nullable(z.string()),
});

const offerSchema = z.object({
  code: z.string(),
  month: z.nullable(calendarMonthSchema),
  series: z.nullable(z.string()),
  tierCode: z.nullable(z.string()),
  minPoints: z.nullable(z.int()),
  cabinTypes: stringListSchema,
  sailingCount: z.nullable(z.int()),
  pdfUrl: z.nullable(z.string()),
  bundleCode: z.string(),
  isPartial: z.boolean(),
}) satisfies z.ZodMiniType<Offer>;

const bundleRewardSchema = z.object({
  cabinType: z.string(),
  isGuaranteeCabin: z.boolean(),
  coveredGuestCount: z.int(),
  freePlayUsd: z.int(),
  onboardCreditUsd: z.int(),
  offerTypeText: z.string(),
  sailingIds: stringListSchema,
});

export const sailingDetailsSchema = z.object({
  id: z.string(),
  ship: z.string(),
  shipClass: z.string(),
  region: z.string(),
  departurePort: z.string(),
  sailDate: calendarDateSchema,
  nights: z.int(),
  maxGuests: z.int(),
  itinerary: z.string(),
}) satisfies z.ZodMiniType<SailingDetails>;

export const sailingSchema = z.extend(sailingDetailsSchema, {
  offerCodes: stringListSchema,
}) satisfies z.ZodMiniType<Sailing>;

export const offerBundleSchema = z.object({
  code: z.string(),
  chart: z.nullable(chartSchema),
  offers: z.array(z.extend(offerSchema, { rewards: z.array(bundleRewardSchema) })),
  sailings: z.array(sailingDetailsSchema),
}) satisfies z.ZodMiniType<OfferBundle>;

export const shipListSchema = z.object({
  ships: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      shipClass: z.string(),
      maxGuests: z.int(),
    }) satisfies z.ZodMiniType<Ship>,
  ),
});

export const programSchema = z.object({
  defaultSeries: z.string(),
  series: z.array(
    z.object({
      code: z.string(),
      name: z.string(),
      minNights: z.nullable(z.int()),
      maxNights: z.nullable(z.int()),
      isRegional: z.boolean(),
    }),
  ),
  reservationsNumbers: z.array(
    z.object({
      region: z.string(),
      countryCodes: stringListSchema,
      phone: z.string(),
      hours: z.string(),
    }),
  ),
  bookingWindowDays: z.int(),
  checkInLeadDays: z.int(),
  slotsWagerPerPointUsd: z.int(),
  videoPokerWagerPerPointUsd: z.int(),
  statusYearStartMonth: z.int(),
  statusLevels: z.array(z.object({ name: z.string(), minPoints: z.int() })),
}) satisfies z.ZodMiniType<Program>;
