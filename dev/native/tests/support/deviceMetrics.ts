export const WINDOW = { width: 360, height: 740, scale: 2, fontScale: 1 };

/** No style in the app has these values, so a padding that equals one comes from the safe area. */
export const SAFE_AREA_INSETS = { top: 47, bottom: 33, left: 0, right: 0 };
