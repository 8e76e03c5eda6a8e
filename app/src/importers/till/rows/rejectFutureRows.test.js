import { rejectFutureRows } from './rejectFutureRows';

test('rows dated after today join the rejected rows, in line order', () => {
  const rows = [
    { line: 2, date: '2027-04-11' },
    { line: 4, date: '2027-04-10' },
  ];
  const rejectedRows = [{ line: 3, reason: 'invalid_date' }];

  expect(rejectFutureRows({ rows, rejectedRows, skippedRows: [] }, '2027-04-10')).toMatchObject({
    rows: [{ line: 4 }],
    rejectedRows: [{ line: 2, reason: 'future_date', value: '2027-04-11' }, { line: 3 }],
  });
});
