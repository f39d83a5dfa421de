import { usePlayerData } from '../../player/application/PlayerProvider';
import type { Certificate } from '../domain/certificate';

export function useCertificate(certificateId: string | null): Certificate | null {
  return usePlayerData((data) => data.certificates.find(({ id }) => id === certificateId) ?? null);
}
