import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import openApi from '../../openapi.json' with { type: 'json' };
import { createFaculty, createStudent } from '../support/factories.ts';
import { api } from '../support/test-server.ts';

const operations = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    method,
    path,
    access: operation.tags[0],
  })),
);

function listOperations(accessLevels) {
  return operations.filter((operation) => accessLevels.includes(operation.access));
}

async function getStatus(client, { method, path }) {
  const response = await client[method](path.replace(/\{\w+\}/g, randomUUID()));
  return response.status;
}

describe('every route in openapi.json', () => {
  it.each(listOperations(['user', 'faculty', 'admin']))(
    '$method $path refuses a missing token',
    async (operation) => {
      expect(await getStatus(api, operation)).toBe(401);
    },
  );

  it.each(listOperations(['faculty', 'admin']))(
    '$method $path refuses a student',
    async (operation) => {
      const student = await createStudent();

      expect(await getStatus(student.api, operation)).toBe(403);
    },
  );

  it.each(listOperations(['admin']))('$method $path refuses faculty', async (operation) => {
    const faculty = await createFaculty();

    expect(await getStatus(faculty.api, operation)).toBe(403);
  });

  it.each(['admin', 'faculty'])('requires the %s role under that path prefix', (role) => {
    const mismatches = operations.filter(
      ({ path, access }) => path.startsWith(`/${role}/`) && access !== role,
    );

    expect(mismatches).toEqual([]);
  });
});
