import { afterAll, expect, test } from 'vitest';
import { allPages, startTestServer } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const search = async (q) => (await server.api.searchInstitutions({ query: { q } })).items;

test('all 1,064 institutions can be paged through, once each', async () => {
  const all = await allPages((query) => server.api.searchInstitutions({ query }));
  expect([all.length, new Set(all.map(({ id }) => id)).size]).toEqual([1064, 1064]);
});

test.each([
  ['unilag', 'university-of-lagos'],
  ['lagos', 'university-of-lagos'],
  ['osun', 'osun-state-university-osogbo'],
  ['UI', 'university-of-ibadan'],
  ['University of Lagos', 'university-of-lagos'],
  ['yaba higher college', 'yaba-college-of-technology-yaba'],
  ['Ọbáfẹ́mi Awólọ́wọ̀', 'obafemi-awolowo-university-ile-ife'],
  ['nsukka univ nigeria', 'university-of-nigeria-nsukka'],
  ['unn.edu.ng', 'university-of-nigeria-nsukka'],
  ['tech-u', 'abiola-ajimobi-technical-university-ibadan'],
])('"%s" finds %s first', async (q, id) => {
  expect((await search(q))[0].id).toBe(id);
});

test('wildcards and quotes in a search are only text', async () => {
  expect(await search('%nilag')).toEqual([]);
  expect(await search("'; drop table institutions; --")).toEqual([]);
});

test('a restart keeps changes made to an institution', async () => {
  await server.db
    .updateTable('institutions')
    .set({ state: 'Eko' })
    .where('id', '=', 'university-of-lagos')
    .execute();
  await server.restart();
  expect((await search('unilag'))[0].state).toBe('Eko');
});

test('a new account gets the courses, and tags that are distinct without case', async () => {
  const { api } = await server.signUp();
  expect((await api.listProgrammes()).items).toHaveLength(17);
  const { interests, goals } = await api.getTags();
  const tags = [...interests, ...goals].map((tag) => tag.toLowerCase());
  expect(new Set(tags).size).toBe(tags.length);
  expect(Math.max(...tags.map((tag) => tag.length))).toBeLessThanOrEqual(50);
});
