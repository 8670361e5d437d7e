import type { OddsFormat } from './odds';
import type { SlateOrder } from './slateOrder';

export type Units = 'imperial' | 'metric';

export interface Preferences {
    oddsFormat: OddsFormat;
    units: Units;
    appearance: 'system' | 'light' | 'dark';
    slateOrder: SlateOrder;
}
