import { hostFlagsUrl } from '../../app.json';
import type { ResourceRegistry } from './resourceRegistry';

export function addSamples(registry: ResourceRegistry): void {
  registry.addResource(hostFlagsUrl, {
    content: JSON.stringify({ blockedHosts: ['blocked.example'] }),
  });
}
