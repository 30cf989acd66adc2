import { en } from './locales/en';

export type Catalog = typeof en;

export function loadCatalog(_languageCode: string): Catalog {
  return en;
}
