import { heroColors } from './colors';

/** The certificate card is light in both themes, with `onAccent` text. */
export const certificateColors = {
  gradients: {
    active: heroColors.sun,
    booked: ['#BFF3DD', '#3FC893'],
    expired: ['#ECEAE7', '#B9B6B1'],
  },
  ornament: 'rgba(255, 255, 255, 0.16)',
  buttonFill: 'rgba(255, 255, 255, 0.42)',
  perforation: 'rgba(26, 26, 26, 0.35)',
} as const;

/** Darkens the camera image behind the scanner's controls. */
export const scannerColors = {
  vignette: ['rgba(18, 19, 32, 0.88)', 'rgba(18, 19, 32, 0.1)', 'rgba(18, 19, 32, 0.92)'],
  hintFill: 'rgba(18, 19, 32, 0.78)',
} as const;
