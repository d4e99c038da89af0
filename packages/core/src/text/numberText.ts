const COMPACT_UNITS = [
  { value: 1e9, suffix: 'B' },
  { value: 1e6, suffix: 'M' },
  { value: 1e3, suffix: 'K' },
];

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "1.23M". Hermes does not implement the compact notation of `Intl.NumberFormat` everywhere. */
export function formatCompactNumber(value: number): string {
  const roundedValue = Number(value.toPrecision(3));
  const unit = COMPACT_UNITS.find((candidate) => roundedValue >= candidate.value);
  return unit ? `${roundedValue / unit.value}${unit.suffix}` : String(value);
}

/** "1 draft", "2 drafts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
