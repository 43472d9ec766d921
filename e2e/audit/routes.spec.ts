import { expect, test } from '@playwright/test';
import { listLinkPatterns, listRoutePatterns, toRoutePattern } from './routes';
import { SCREENS } from './screens';

test('the audit opens every route under app/', () => {
  const auditedPatterns = Object.values(SCREENS).flat().map(toRoutePattern);

  expect(auditedPatterns.sort()).toEqual(listRoutePatterns().sort());
});

for (const directory of ['app', 'components', 'hooks', 'server/src']) {
  test(`every in-app link in ${directory}/ leads to a route`, () => {
    const routePatterns = listRoutePatterns();
    const linkPatterns = listLinkPatterns(directory);

    expect(linkPatterns).not.toHaveLength(0);
    expect(linkPatterns.filter((pattern) => !routePatterns.includes(pattern))).toEqual([]);
  });
}
