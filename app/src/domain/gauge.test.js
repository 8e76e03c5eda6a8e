import { calculateGauge } from './gauge';

const period = { kind: 'month', start: '2027-04-01', end: '2027-04-30' };

function calculateApril({ margins, fixedCosts = 3000, today = '2027-04-10' }) {
  const days = margins.map((margin, index) => ({ date: `2027-04-0${index + 1}`, margin }));
  return calculateGauge({ period, today, days, fixedCosts });
}

test('the projection counts today as elapsed', () => {
  expect(calculateApril({ margins: [1000] }).projection).toBe(3000);
});

test('an earlier period projects to its own margin', () => {
  expect(calculateApril({ margins: [1000], today: '2027-06-01' }).projection).toBeCloseTo(1000);
});

test.each([
  [2988, 99],
  [90_000, 999],
  [-50, 0],
])('a margin of %i covers %i percent of 3,000', (margin, expected) => {
  expect(calculateApril({ margins: [margin] }).coveredPct).toBe(expected);
});

test('nothing is covered without fixed costs', () => {
  expect(calculateApril({ margins: [100], fixedCosts: 0 }).coveredPct).toBeNull();
});

describe('break-even', () => {
  test('falls on day 30 with 1,700 of 4,250 on day 12', () => {
    const gauge = calculateApril({ margins: [1700], fixedCosts: 4250, today: '2027-04-12' });
    expect(gauge.breakEven).toEqual({ status: 'projected', date: '2027-04-30' });
  });

  test('is not reached when it falls after the period', () => {
    expect(calculateApril({ margins: [999] }).breakEven.status).toBe('notReached');
  });

  test('is not reached with sales and no margin', () => {
    expect(calculateApril({ margins: [0] }).breakEven.status).toBe('notReached');
  });

  test('is unknown without sales', () => {
    expect(calculateApril({ margins: [] }).breakEven.status).toBe('noSales');
  });

  test('is the day on which the costs were covered', () => {
    const { breakEven } = calculateApril({ margins: [2000, 1000, 500] });
    expect(breakEven).toEqual({ status: 'reached', date: '2027-04-02' });
  });

  test('moves later when a refund uncovered the costs again', () => {
    expect(calculateApril({ margins: [3000, -100, 500] }).breakEven.date).toBe('2027-04-03');
  });
});
