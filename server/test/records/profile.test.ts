import { expect, it } from 'vitest';
import { createStudent } from '../support/factories.ts';
import { getRow, listRows } from '../support/rows.ts';

function updateProfile(student, changes) {
  return student.api
    .put('/me/profile')
    .send({ fullName: student.fullName, dob: student.dob, ...changes });
}

it('saves a normalised INDoS number and removes a CDC number that is left out', async () => {
  const student = await createStudent({ cdcNo: 'MUM 284517' });

  await updateProfile(student, { indosNo: '18 nm 1234' }).expect(200);

  expect(await getRow('users', student.id)).toMatchObject({ indosNo: '18NM1234', cdcNo: null });
});

it.each([{ dob: '2027-02-01' }, { fullName: 'अर्जुन' }, { indosNo: '1234' }])(
  'refuses %o',
  async (changes) => {
    const response = await updateProfile(await createStudent(), changes);

    expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(changes));
  },
);

it('ignores fields that are not part of the profile', async () => {
  const student = await createStudent();

  await updateProfile(student, { fullName: 'Tenzin', role: 'admin', coinBalance: 500 }).expect(200);

  expect(await getRow('users', student.id)).toMatchObject({ role: 'student', coinBalance: 0 });
});

it('records which fields changed, without their values', async () => {
  await updateProfile(await createStudent(), { fullName: 'Tenzin' }).expect(200);

  expect(await listRows('auditEvents')).toMatchObject([{ summary: 'Changed their name' }]);
});
