import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useOnForeground } from '../../../core/react/useOnForeground';
import { useRequiredContext } from '../../../core/react/useRequiredContext';
import { useServices } from '../../../core/services/ServicesContext';
import { Catalog } from './Catalog';

const CatalogContext = createContext<Catalog | null>(null);

export function CatalogProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [catalog] = useState(() => new Catalog(services));

  useOnForeground(catalog.requestRevalidation);
  useEffect(
    () => services.networkStatus.subscribe(catalog.requestRevalidation),
    [services, catalog],
  );
  useEffect(() => () => catalog.abortAllRequests(), [catalog]);

  return <CatalogContext value={catalog}>{children}</CatalogContext>;
}

export function useCatalog(): Catalog {
  return useRequiredContext(CatalogContext, 'CatalogProvider');
}
