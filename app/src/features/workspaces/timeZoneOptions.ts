import type { Translate } from '@tuition/core/i18n';
import type { Option } from '../../ui';

const REGIONS_BY_TIME_ZONE = {
  'Asia/Kolkata': 'india',
  'Asia/Kathmandu': 'nepal',
  'Asia/Dhaka': 'bangladesh',
  'Asia/Colombo': 'sriLanka',
  'Asia/Dubai': 'gulf',
  'Asia/Riyadh': 'arabia',
  'Asia/Singapore': 'singapore',
  'Australia/Sydney': 'sydney',
  'Africa/Nairobi': 'eastAfrica',
  'Europe/London': 'uk',
  'Europe/Berlin': 'centralEurope',
  'America/New_York': 'usEastern',
  'America/Chicago': 'usCentral',
  'America/Los_Angeles': 'usPacific',
} as const;

/** The API accepts any IANA zone, so `currentTimeZone` is added when it is not a listed one. */
export function listTimeZoneOptions(translate: Translate, currentTimeZone: string): Option<string>[] {
  const options = Object.entries(REGIONS_BY_TIME_ZONE).map(([value, region]) => ({
    value,
    label: translate(`workspaces.timeZones.${region}`),
  }));
  return currentTimeZone in REGIONS_BY_TIME_ZONE
    ? options
    : [...options, { value: currentTimeZone, label: currentTimeZone }];
}
