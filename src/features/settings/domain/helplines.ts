export interface Helpline {
  area: string;
  name: string;
  /** ISO 3166-1 codes of the countries that it serves in full. */
  countryCodes: string[];
  /** The phone number or the host name, as shown. */
  contact: string;
  url: string;
}

function createPhoneHelpline(
  area: string,
  name: string,
  countryCodes: string[],
  phone: string,
): Helpline {
  return { area, name, countryCodes, contact: phone, url: `tel:${phone.replace(/\D/g, '')}` };
}

/** Toll-free numbers work only in their own country, so every other country gets a website. */
const WORLDWIDE_HELPLINE: Helpline = {
  area: 'Anywhere, online',
  name: 'Gambling Therapy',
  countryCodes: [],
  contact: 'gamblingtherapy.org',
  url: 'https://www.gamblingtherapy.org',
};

const HELPLINES = [
  WORLDWIDE_HELPLINE,
  createPhoneHelpline(
    'United States',
    'National Problem Gambling Helpline',
    ['US'],
    '1-800-697-3738',
  ),
  createPhoneHelpline('Ontario, Canada', 'ConnexOntario', [], '1-866-531-2600'),
  createPhoneHelpline('United Kingdom', 'National Gambling Helpline', ['GB'], '0808 8020 133'),
  createPhoneHelpline('Australia', 'Gambling Help', ['AU'], '1800 858 858'),
  createPhoneHelpline('New Zealand', 'Gambling Helpline', ['NZ'], '0800 654 655'),
  createPhoneHelpline('Singapore', 'National Problem Gambling Helpline', ['SG'], '1800-6-668-668'),
];

export function selectHelpline(countryCode: string | null): Helpline {
  return (
    HELPLINES.find((helpline) => helpline.countryCodes.includes(countryCode ?? '')) ??
    WORLDWIDE_HELPLINE
  );
}

export function listOtherHelplines(selectedHelpline: Helpline): Helpline[] {
  return HELPLINES.filter((helpline) => helpline !== selectedHelpline);
}
