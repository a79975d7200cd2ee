export const STARTER_SECONDS = 1200;

/** Below this balance, the header's minutes chip shows a warning. */
export const LOW_BALANCE_SECONDS = 120;

/** The consumable store products, in display order. */
export const PACK_SECONDS_BY_PRODUCT_ID = {
  minutes_60: 60 * 60,
  minutes_180: 180 * 60,
  minutes_600: 600 * 60,
};
