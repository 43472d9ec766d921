import { expect, it } from 'vitest';
import { seedCourses } from '../../dev/seed/courses.ts';
import { getDocumentLabel, toDocumentType } from '../../src/modules/catalogue/document-types.ts';
import { createAdmin, createCourse } from '../support/factories.ts';
import { listRows } from '../support/rows.ts';
import { api, context } from '../support/test-server.ts';

const COURSE = {
  code: 'aff',
  name: 'Advanced Fire Fighting',
  category: 'advanced',
  durationDays: 5,
  description: '',
  eligibility: '',
  requiredDocTypes: [],
};

async function requestCourse(overrides = {}) {
  const admin = await createAdmin();
  return admin.api.post('/admin/courses').send({ ...COURSE, ...overrides });
}

it('creates a course with its prerequisites and documents', async () => {
  const basic = await createCourse({ code: 'BST' });

  const { body } = await requestCourse({
    prerequisiteIds: [basic.id],
    requiredDocTypes: ['Passport-size photo', 'BST certificate', 'Yellow fever card'],
  });

  expect((await api.get(`/courses/${body.id}`)).body).toMatchObject({
    code: 'AFF',
    prerequisites: [{ code: 'BST' }],
    requiredDocTypes: ['photo', 'bst_certificate', 'yellow_fever_card'],
  });
});

it('refuses a code that exists in another letter case', async () => {
  await createCourse({ code: 'AFF' });

  expect((await requestCourse({ code: 'aff' })).body.fieldErrors).toEqual({
    code: 'Another course has this code',
  });
});

it('refuses a course as its own prerequisite', async () => {
  const [admin, { id }] = [await createAdmin(), await createCourse()];

  const response = await admin.api
    .put(`/admin/courses/${id}`)
    .send({ ...COURSE, prerequisiteIds: [id] });

  expect(response.body.code).toBe('own_prerequisite');
});

it('lists a hidden course for the office only', async () => {
  const [admin, { id }] = [await createAdmin(), await createCourse()];

  await admin.api.put(`/admin/courses/${id}`).send({ ...COURSE, active: false });

  expect((await api.get('/courses')).body.items).toEqual([]);
  expect((await admin.api.get('/admin/courses')).body.items).toMatchObject([{ id }]);
});

it("converts each starter document's label back to its type", async () => {
  await seedCourses(context);

  const types = (await listRows('courses')).flatMap((course) => course.requiredDocTypes);

  expect(types.map(getDocumentLabel).map(toDocumentType)).toEqual(types);
});
