import type { ImportFormat } from './parser/import-types';

/** Product names, which are not translated. */
export const APP_NAMES: Record<Exclude<ImportFormat, 'table'>, string> = {
  fuelio: 'Fuelio',
  drivvo: 'Drivvo',
  fuelly: 'Fuelly',
  spritmonitor: 'Spritmonitor',
  lubelogger: 'LubeLogger',
  tankwatt: 'Tankwatt',
};
