import { expect, it } from 'vitest';
import { findLanAddress } from './phone.ts';

const v4 = (address, internal = false) => [{ family: 'IPv4', address, internal }] as never;
const unreachable = {
  lo: v4('127.0.0.1', true),
  docker0: v4('172.17.0.1'),
  utun3: v4('10.8.0.2'),
  eth0: v4('169.254.3.4'),
};

it('picks the address that a phone on the same Wi-Fi can reach', () => {
  const interfaces = { ...unreachable, eth1: v4('203.0.113.9'), wlan0: v4('192.168.43.7') };
  expect(findLanAddress(interfaces)).toBe('192.168.43.7');
});

it('finds none when there is no network', () => {
  expect(findLanAddress(unreachable)).toBeUndefined();
});
