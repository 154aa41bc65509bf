import { DAY_MS } from '@app/core/common/durations';
import {
  createCachedEntitlement,
  EXPIRY_MS,
} from '@app/core/membership/test/createCachedEntitlement';
import { describeStatus } from './describeStatus';

test.each([
  ['trial', -1, 'Free trial', /^Ends on 8 February 2027/],
  ['active', -1, 'Member', /^Active until 8 February 2027/],
  ['active', 1, 'Member', /before 15 February 2027/],
  ['active', 8, 'Membership expired', /couldn’t be confirmed/],
  ['expired', 1, 'Membership expired', /kept until 9 May 2027\.$/],
  ['expired', 91, 'Membership expired', /on this device\.$/],
] as const)(
  'describes the status %s at %i days from the expiry',
  (status, dayCount, title, pattern) => {
    const report = describeStatus(
      createCachedEntitlement({ status }),
      EXPIRY_MS + dayCount * DAY_MS,
    );

    expect(report).toEqual({ title, message: expect.stringMatching(pattern) });
  },
);
