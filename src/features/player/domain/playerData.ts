import * as z from 'zod/mini';

import { certificateSchema } from '../../certificates/domain/certificate';
import { checklistStateSchema } from '../../checklist/domain/checklistState';
import { cruiseSchema, nightLogSchema } from '../../cruises/domain/cruise';
import { statusAdjustmentSchema } from '../../planning/domain/statusAdjustment';
import { savedSailingSchema } from '../../sailings/domain/savedSailing';
import { DEFAULT_SETTINGS, settingsSchema } from '../../settings/domain/settings';

export const playerDataSchema = z.object({
  cruises: z.array(cruiseSchema),
  nightLogs: z.array(nightLogSchema),
  certificates: z.array(certificateSchema),
  savedSailings: z.array(savedSailingSchema),
  checklist: z.array(checklistStateSchema),
  statusAdjustments: z.array(statusAdjustmentSchema),
  settings: settingsSchema,
});

export type PlayerData = z.infer<typeof playerDataSchema>;

export const EMPTY_PLAYER_DATA: PlayerData = {
  cruises: [],
  nightLogs: [],
  certificates: [],
  savedSailings: [],
  checklist: [],
  statusAdjustments: [],
  settings: DEFAULT_SETTINGS,
};
