import { createSearchFilter } from '@creator-planner/core/text/searchText';

// The zones of the IANA database's zone.tab (2025b) and UTC, sorted by city, with their countries.
import timeZoneCountries from './timeZones.json';

export interface TimeZoneOption {
  name: string;
  /** Undefined for a name that the list lacks, such as an alias that a phone reports. */
  country: string | undefined;
}

const OPTIONS: TimeZoneOption[] = Object.entries(timeZoneCountries).map(([name, country]) => ({
  name,
  country,
}));

const filterOptions = createSearchFilter<TimeZoneOption>(
  ({ name, country = '' }) => `${name} ${country}`,
);

/** The zones whose name or country matches `query`, starting with those in `pinnedNames`. */
export function searchTimeZones(query: string, pinnedNames: string[]): readonly TimeZoneOption[] {
  const pinnedOptions = [...new Set(pinnedNames)].map(
    (name) => OPTIONS.find((option) => option.name === name) ?? { name, country: undefined },
  );
  const otherOptions = OPTIONS.filter((option) => !pinnedOptions.includes(option));
  return filterOptions([...pinnedOptions, ...otherOptions], query);
}
