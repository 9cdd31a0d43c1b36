import type { Services } from '../services';
import { importLibraryFolder } from './importFolder';
import { seedLibrary } from './seed';

/** At start: the catalogue, then the folder in LIBRARY_MEDIA. */
export async function openLibrary(services: Services): Promise<void> {
  await seedLibrary(services);
  if (services.config.libraryMedia !== null) {
    await importLibraryFolder(services, services.config.libraryMedia, { listUnused: false });
  }
}
