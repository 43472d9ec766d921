import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createAdmin, createStudent } from '../support/factories.ts';
import { listNotificationTitles } from '../support/rows.ts';
import { api, clock, runJobs, storageDirectory } from '../support/test-server.ts';

const POST = {
  kind: 'offer',
  title: 'Free hostel stay',
  summary: 'With tanker courses.',
  body: 'Book **TASCO**.',
};

async function savePost(overrides = {}, postId = randomUUID()) {
  const admin = await createAdmin();
  await admin.api
    .put(`/admin/posts/${postId}`)
    .send({ ...POST, ...overrides })
    .expect(204);
  return postId;
}

async function uploadImage(postId) {
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'navy' } })
    .png()
    .toBuffer();
  const admin = await createAdmin();
  await admin.api
    .put(`/admin/posts/${postId}/image`)
    .attach('file', image, 'banner.png')
    .expect(204);
}

it('hides a post until its publish time', async () => {
  const postId = await savePost({ publishedAt: '2027-02-02T09:00:00+05:30' });

  expect((await api.get('/posts')).body.items).toEqual([]);
  expect((await api.get(`/posts/${postId}`)).status).toBe(404);
});

it.each([
  ['2027-02-10T23:59:00+05:30', 1],
  ['2027-02-11T00:00:00+05:30', 0],
])('at %s shows %i offers that end on 10 February', async (instant, expectedCount) => {
  await savePost({ offerEndDate: '2027-02-10' });

  clock.freezeAt(instant);

  expect((await api.get('/home')).body.offers).toHaveLength(expectedCount);
});

it('does not announce a scheduled offer early', async () => {
  const student = await createStudent({ acceptsOffers: true });
  await savePost({ publishedAt: '2027-02-02T09:00:00+05:30' });

  await runJobs();

  expect(await listNotificationTitles(student)).toEqual([]);
});

it('announces an offer once, even after an edit', async () => {
  const student = await createStudent({ acceptsOffers: true });
  const postId = await savePost();
  await runJobs();

  await savePost({ title: 'Edited' }, postId);
  await runJobs();

  expect(await listNotificationTitles(student)).toEqual(['Free hostel stay']);
});

it("serves a post's image to visitors", async () => {
  const postId = await savePost();
  await uploadImage(postId);

  const { imagePath } = (await api.get(`/posts/${postId}`)).body;

  expect((await api.get(imagePath)).type).toBe('image/png');
});

it('removes the files of replaced and deleted images', async () => {
  const [admin, postId] = [await createAdmin(), await savePost()];
  await uploadImage(postId);
  await uploadImage(postId);

  await admin.api.delete(`/admin/posts/${postId}`).expect(204);
  await runJobs();

  expect(await readdir(storageDirectory)).toEqual([]);
});
