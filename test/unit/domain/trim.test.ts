import {
  estimateTrimmedBytes,
  moveTrimEdge,
  parseTime,
} from '../../../src/domain/trim';

const RANGE = { startSec: 10, endSec: 20 };

test.each([
  ['75', 75],
  ['1:15', 75],
  [' 01:05 ', 65],
  ['1:5', 65],
  ['1:01:15', 3675],
])('parses %p as %d seconds', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test.each(['', '1:', '1:75', '-5', '1.15', 'abc', '1:00:00:00'])(
  'rejects the time %p',
  text => {
    expect(parseTime(text)).toBeNull();
  },
);

test('stops the start one second before the end', () => {
  expect(moveTrimEdge(RANGE, 'startSec', 50, 60)).toEqual({
    startSec: 19,
    endSec: 20,
  });
});

test('stops the end at the duration', () => {
  expect(moveTrimEdge(RANGE, 'endSec', 90, 60)).toEqual({
    startSec: 10,
    endSec: 60,
  });
});

test('scales the size estimate to the range', () => {
  expect(estimateTrimmedBytes(6000, RANGE, 60)).toBe(1000);
});

test('keeps an unknown size unknown', () => {
  expect(estimateTrimmedBytes(null, RANGE, 60)).toBeNull();
});
