import { createClock } from './clock';

test('a timestamp follows a given one that is ahead of the clock', () => {
  const clock = createClock(() => 1000);

  expect([clock.createTimestamp(5000), clock.createTimestamp()]).toEqual([5001, 5002]);
});

test('a small correction does not make timestamps run backwards', () => {
  const clock = createClock(() => 100_000);
  clock.createTimestamp();

  clock.setServerTime(90_000);

  expect(clock.createTimestamp()).toBe(100_001);
});

test('timestamps step back when the server would refuse them', () => {
  const clock = createClock(() => 900_000);
  clock.createTimestamp();

  clock.setServerTime(90_000);

  expect(clock.createTimestamp()).toBe(90_001);
});
