/** Shared by the hero and the app icon. It fills 100 × 50 units, with the waterline at the bottom. */
export const SHIP_BODY_PATH = 'M0 31h7l3-8h6l2-7h9V11h3L32 1h11l2 10h19l5 5h9l6 7h4l4 6h8L88 50H7z';

/** Rows of windows, to be stroked with `SHIP_WINDOW_STROKE`. */
export const SHIP_WINDOWS_PATH = 'M23 20h50M15 27h68M11 36h76';

export const SHIP_WINDOW_STROKE = { strokeWidth: 1.8, strokeDasharray: '2.8 2.4' } as const;
