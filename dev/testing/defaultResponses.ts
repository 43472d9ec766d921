import { backend } from './backend';
import { buildInstitute } from './fixtures/institute';
import { buildHome } from './fixtures/news';
import { buildPage } from './fixtures/page';

/** Answers the requests that many screens make in passing, unless the test has set its own. */
export function setDefaultResponses(): void {
  backend.setDefaultResponse('getInstitute', buildInstitute());
  backend.setDefaultResponse('getHome', buildHome());
  backend.setDefaultResponse('listEnrolments', buildPage([]));
}
