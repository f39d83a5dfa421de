const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** "1,760" */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "$1,200" */
export function formatUsd(amountUsd: number): string {
  return `$${formatInteger(amountUsd)}`;
}

/** "1 night", "1,760 points" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
