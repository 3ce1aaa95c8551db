import { searchJobs } from '../../../src/domain/jobLists';

const JOBS = [
  {
    id: 'cafe',
    title: 'Café à São Paulo',
    label: '720p MP4',
    kind: 'video',
    state: 'completed',
  },
  {
    id: 'talk',
    title: 'Night sky talk',
    label: 'MP3',
    kind: 'audio',
    state: 'completed',
  },
  {
    id: 'dunes',
    title: 'İstanbul dunes',
    label: '720p MP4',
    kind: 'video',
    state: 'failed',
  },
];

function searchIds(query, filter = 'all') {
  return searchJobs(JOBS, query, filter).map(job => job.id);
}

test.each([
  ['CAFE', 'cafe'],
  ['nïght', 'talk'],
  ['istanbul', 'dunes'],
  [' paulo  sao ', 'cafe'],
  ['mp3', 'talk'],
])('the query %p matches only %s', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test.each([
  ['video', 'cafe'],
  ['audio', 'talk'],
  ['failed', 'dunes'],
])('the %s filter keeps only %s', (filter, expectedId) => {
  expect(searchIds('', filter)).toEqual([expectedId]);
});
