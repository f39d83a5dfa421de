import type { ChecklistPhase } from './checklistState';

/** The job that an item links to. */
export type ChecklistLink =
  'cruise' | 'tierChart' | 'logNight' | 'scanQr' | 'certificate' | 'sailings';

export interface ChecklistItem {
  /** Stored in the player's data, so it must never change. */
  id: string;
  title: string;
  detail: string;
  link?: ChecklistLink;
}

export const CHECKLIST_ITEMS: Record<ChecklistPhase, ChecklistItem[]> = {
  start: [
    {
      id: 'add-cruise',
      title: 'Add your cruise',
      detail: 'Do it online, so its chart works at sea',
      link: 'cruise',
    },
    {
      id: 'preview-tiers',
      title: 'See what each tier books',
      detail: 'Lower tiers often cover only 1 fare',
      link: 'tierChart',
    },
    { id: 'set-budget', title: 'Set a budget', detail: 'Decide what you can afford to lose' },
    {
      id: 'confirm-membership',
      title: 'Check your casino membership',
      detail: 'The casino desk can link it to your card',
    },
  ],
  play: [
    {
      id: 'insert-card',
      title: 'Put your card in every time',
      detail: 'Play without it earns nothing',
    },
    {
      id: 'get-rated',
      title: 'Ask to be rated at the tables',
      detail: 'Staff add those points by hand',
    },
    {
      id: 'log-nightly',
      title: 'Log your total each night',
      detail: 'Use the machine’s running total',
      link: 'logNight',
    },
    {
      id: 'check-budget',
      title: 'Check your budget',
      detail: 'A tier can cost more than the fare',
      link: 'cruise',
    },
  ],
  redeem: [
    {
      id: 'confirm-deadline',
      title: 'Confirm your deadline',
      detail: 'Go by the date on your certificate',
      link: 'certificate',
    },
    {
      id: 'pick-sailings',
      title: 'Pick a sailing and a backup',
      detail: 'Check the cabin and covered fares',
      link: 'sailings',
    },
    {
      id: 'call-reservations',
      title: 'Call with your offer code',
      detail: 'Taxes and fees are extra',
      link: 'certificate',
    },
    {
      id: 'mark-booked',
      title: 'Mark it booked',
      detail: 'You’ll be reminded to check in',
      link: 'certificate',
    },
  ],
  cashout: [
    {
      id: 'log-final-total',
      title: 'Log your final total',
      detail: 'Ask the desk to include table play',
      link: 'logNight',
    },
    {
      id: 'collect-certificate',
      title: 'Collect your certificate',
      detail: 'Scan the QR code at the casino desk',
      link: 'scanQr',
    },
    {
      id: 'visit-future-cruise-desk',
      title: 'Visit the future-cruise desk',
      detail: 'Free play and onboard credit need a booking or deposit made onboard',
    },
    {
      id: 'use-reward-points',
      title: 'Use unspent reward points',
      detail: 'They expire when the cruise ends',
    },
    {
      id: 'cash-out',
      title: 'Cash out chips and credits',
      detail: 'The casino closes before you dock',
    },
  ],
};
