import type { Craft, GearEntry, GearItem, StockLot } from '../../types/entities';
import type { GearCell, GearMatrix } from './gearMatrix';
import type { GearItemSummary } from './gearPlans';
import type { GearEntryWithItem } from './gearStatus';

// The data that the gear screens load and save.

export interface VesselGear {
  craftList: Craft[];
  entries: GearEntryWithItem[];
  /** The items of every vessel. */
  items: GearItemSummary[];
}

export interface VesselGearMatrix extends GearMatrix {
  expiryWarnDays: number;
  craftList: Craft[];
}

/** `entries` holds only the entries of the edited item, and is empty for a new item. */
export interface GearItemFormData extends VesselGear {
  vesselItemIds: string[];
  otherVesselItemIds: string[];
}

/** `entries` holds only the entries of `item`. */
export interface GearEntryFormData extends Omit<VesselGear, 'items'> {
  item: GearItem;
  expiryWarnDays: number;
  craft: Craft;
}

export interface GearCountData {
  craft: Craft;
  cells: GearCell[];
  /** The entries whose quantity was saved today, on any screen. */
  countedIds: string[];
}

export interface GearCount extends Pick<GearEntry, 'id' | 'quantity'> {
  /** The lot that a lower quantity is taken from. Without it, the latest lots are lowered. */
  loweredLot?: StockLot;
}
