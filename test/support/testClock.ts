/** The initial time of the server and the app in tests: a Tuesday, 10:00 in Lisbon. */
export const TEST_NOW = '2027-01-12T10:00:00.000Z';
