/** The `SailingId` pattern of the API. */
const SAILING_ID_PATTERN = /^[a-z0-9-]{1,120}$/;

// The app's scheme has no host, and Expo Go puts `--/` between its host and the app's path.
const SHARE_LINK_PATTERN =
  /^(?:tierline:\/\/\/?|(?:https?|exps?):\/\/[^/]+\/(?:--\/)?)s\/([^?#]*)/i;

export function buildShareLink(apiUrl: string, sailingId: string): string {
  return `${apiUrl}/s/${sailingId}`;
}

/** Returns the id in a share link, which may be malformed, or null for any other URL. */
export function parseShareLink(url: string): string | null {
  return SHARE_LINK_PATTERN.exec(url)?.[1]?.replace(/\/$/, '').toLowerCase() ?? null;
}

export function isSailingId(text: string): boolean {
  return SAILING_ID_PATTERN.test(text);
}
