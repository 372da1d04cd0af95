import { getSelectionStatus } from '@/domain/cabinLayout/selection';
import { formatMassPerArea } from '@/domain/quotation/quantities';
import type { CatalogOption } from '@/types/api';
import type { LengthUnits } from '@/types/design';

import { isOwnMaterial } from './ownMaterials';

/** The names of price bands 1 to 4. */
export const PRICE_BAND_LABELS = ['Budget', 'Standard', 'Premium', 'Luxury'];

export interface OptionFact {
  field: 'code' | 'thicknessMm' | 'massKgPerM2' | 'fireClass' | 'priceBand';
  label: string;
  value: string;
}

/** Lists the specifications that have a value. "Keep existing" is no product, so it has none. */
export function listOptionFacts(option: CatalogOption, units: LengthUnits): OptionFact[] {
  if (getSelectionStatus(option) === 'existing') {
    return [];
  }
  const { code, thicknessMm, massKgPerM2, fireClass, priceBand } = option;
  const facts: OptionFact[] = [
    { field: 'code', label: isOwnMaterial(option) ? 'Supplier reference' : 'Code', value: code },
    { field: 'thicknessMm', label: 'Thickness', value: thicknessMm ? `${thicknessMm} mm` : '' },
    { field: 'massKgPerM2', label: 'Mass', value: massKgPerM2 ? formatMassPerArea(massKgPerM2, units) : '' },
    { field: 'fireClass', label: "Fire class (supplier's figure)", value: fireClass ?? '' },
    { field: 'priceBand', label: 'Price band', value: PRICE_BAND_LABELS[(priceBand ?? 0) - 1] ?? '' },
  ];
  return facts.filter(({ value }) => value !== '');
}
