import { backend } from './backend';
import { buildInstitute } from './fixtures/institute';
import { buildPage } from './fixtures/page';

/** Answers the requests that many screens make in passing, unless the test has set its own. */
export function setDefaultResponses(): void {
  backend.setDefaultResponse('getInstitute', buildInstitute());
  backend.setDefaultResponse('getHome', { upcomingBatches: [] });
  backend.setDefaultResponse('listEnrolments', buildPage([]));
}
