/** The names of price bands 1 to 4. */
export const PRICE_BAND_LABELS = ['Budget', 'Standard', 'Premium', 'Luxury'];
