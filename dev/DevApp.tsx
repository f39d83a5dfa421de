import { useEffect, useState, type ReactNode } from 'react';

import { App } from '../src/App';
import type { Services } from '../src/core/services/Services';
import { createDevServices, type DevConditions } from './createDevServices';
import { DevMenu } from './DevMenu';
import type { DevPlatform } from './DevPlatform';
import { applyScenario } from './scenarios/applyScenario';

interface LaunchRequest extends DevConditions {
  scenarioName?: string;
}

interface Launch {
  id: string;
  conditions: DevConditions;
  services: Services;
}

async function prepareLaunch(
  { services, createNotifier }: DevPlatform,
  { scenarioName, ...requestedConditions }: LaunchRequest,
): Promise<Launch> {
  const conditions = scenarioName
    ? await applyScenario(scenarioName, services, requestedConditions.clockOffsetMs)
    : requestedConditions;
  const devServices = createDevServices(services, conditions);
  return {
    id: services.generateId(),
    conditions,
    services: { ...devServices, notifier: createNotifier(devServices.clock) },
  };
}

/** Restarts the app whenever the dev menu changes the scenario, the clock or the network. */
export function DevApp({ platform }: { platform: DevPlatform }): ReactNode {
  const [launch, setLaunch] = useState<Launch | null>(null);
  const [request, setRequest] = useState<LaunchRequest>(() => {
    const { scenarioName, now } = platform.launchOptions;
    return {
      scenarioName,
      clockOffsetMs: now ? new Date(now).getTime() - Date.now() : 0,
      isOffline: false,
    };
  });

  useEffect(() => void prepareLaunch(platform, request).then(setLaunch), [platform, request]);

  const relaunch = (changes: Partial<LaunchRequest>): void => {
    setLaunch(null);
    setRequest({ ...(launch?.conditions ?? request), ...changes });
  };

  return (
    launch && (
      <>
        <App key={launch.id} services={launch.services} />
        {platform.isMenuVisible && (
          <DevMenu
            conditions={launch.conditions}
            clock={launch.services.clock}
            onRelaunch={relaunch}
          />
        )}
      </>
    )
  );
}
