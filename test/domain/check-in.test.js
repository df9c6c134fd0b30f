import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDueStatus } from '#domain/rules/stays.js';

const STAY = { checkIn: '2027-07-15', checkOut: '2027-07-19' };

const CASES = [
  ['confirmed', '2027-07-14', null],
  ['confirmed', '2027-07-15', 'checked_in'],
  ['confirmed', '2027-07-19', 'checked_out'],
  ['confirmed', '2027-07-20', null],
  ['checked_in', '2027-07-18', null],
  ['checked_in', '2027-07-19', 'checked_out'],
  ['checked_in', '2027-07-20', 'checked_out'],
  ['checked_out', '2027-07-19', null],
  ['cancelled', '2027-07-15', null],
];

for (const [status, today, expected] of CASES) {
  test(`getDueStatus is ${expected} on ${today} for a ${status} stay of 15–19 July`, () => {
    assert.equal(getDueStatus({ ...STAY, status }, today), expected);
  });
}
