import { formatDay, groupByDay } from '../../../src/screens/History/groupByDay';

const NOW = new Date(2027, 0, 10, 9);

test('starts a group at each local midnight', () => {
  const jobs = [
    new Date(2027, 0, 10, 8),
    new Date(2027, 0, 10, 0),
    new Date(2027, 0, 9, 23, 59),
  ].map((date, index) => ({
    id: `job-${index}`,
    completedAt: date.toISOString(),
  }));

  const labels = groupByDay(jobs).map(item =>
    item.day ? formatDay(item.day, NOW) : item.id,
  );

  expect(labels).toEqual(['Today', 'job-0', 'job-1', 'Yesterday', 'job-2']);
});

test('omits the year of a day in the current year', () => {
  expect(formatDay(new Date(2027, 0, 2), NOW)).not.toContain('2027');
});

test('includes the year of a day in an earlier year', () => {
  expect(formatDay(new Date(2026, 11, 24), NOW)).toContain('2026');
});
