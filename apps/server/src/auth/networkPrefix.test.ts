import { expect, test } from 'vitest';

import { getNetworkPrefix } from './networkPrefix.ts';

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['::ffff:c000:201', '192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:0DB8:0001:0002::1', '2001:db8:1:2::/64'],
  ['2001:db8::1', '2001:db8:0:0::/64'],
  ['3fff::1:2:3:4:5', '3fff:0:0:1::/64'],
  ['fe80::1%eth0', 'fe80:0:0:0::/64'],
  ['::1', '0:0:0:0::/64'],
])('the network prefix of %s is %s', (ipAddress, expected) => {
  expect(getNetworkPrefix(ipAddress)).toBe(expected);
});
