import { toCalendarDate } from '../../src/core/dates/calendarDate';
import type { Services } from '../../src/core/services/Services';
import { Catalog } from '../../src/features/offers/application/Catalog';
import { listRequiredBundleCodes } from '../../src/features/offers/domain/requiredBundles';
import {
  chartListResource,
  programResource,
  shipListResource,
} from '../../src/features/offers/infrastructure/catalogResources';
import type { PlayerData } from '../../src/features/player/domain/playerData';
import {
  PLAYER_DOCUMENT_KEY,
  writePlayerData,
} from '../../src/features/player/infrastructure/playerRepository';
import { createDevServices, type DevConditions } from '../createDevServices';
import { SCENARIOS } from './scenarios';

const FOUR_DAYS_MS = 4 * 86_400_000;

/** Stores what the app would have downloaded before it lost the connection. */
async function prefetchCatalog(services: Services, data: PlayerData, today: string): Promise<void> {
  const catalog = new Catalog(services);
  const [charts, program] = await Promise.all([
    catalog.loadResource(chartListResource),
    catalog.loadResource(programResource),
    catalog.loadResource(shipListResource),
  ]);
  if (charts && program) {
    await catalog.prefetchBundles(listRequiredBundleCodes(data, charts, program, today));
  }
}

/** Replaces the player data and the stored offers with the scenario's. */
export async function applyScenario(
  scenarioName: string,
  services: Services,
  clockOffsetMs: number,
): Promise<DevConditions> {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) {
    throw new Error(
      `Unknown scenario ${scenarioName}. Expected one of: ${Object.keys(SCENARIOS).join(', ')}.`,
    );
  }
  const today = toCalendarDate(new Date(Date.now() + clockOffsetMs));
  const data = scenario.buildData(today);

  for (const { name } of await services.fileCache.listFiles()) {
    await services.fileCache.deleteFile(name);
  }
  await writePlayerData(services.storage, data);
  if (scenario.documentText !== undefined) {
    await services.storage.setItem(PLAYER_DOCUMENT_KEY, scenario.documentText);
  }
  if (scenario.network === 'offlineWithStoredOffers') {
    await prefetchCatalog(
      createDevServices(services, {
        clockOffsetMs: clockOffsetMs - FOUR_DAYS_MS,
        isOffline: false,
      }),
      data,
      today,
    );
  }
  return { clockOffsetMs, isOffline: scenario.network !== undefined };
}
