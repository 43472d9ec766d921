/** Returns the test login with `role`, or undefined for a visitor. */
export async function signInSeedUser(server, role) {
  return role === 'visitor' ? undefined : server.signIn(`${role}@example.com`);
}

/** Finds the records of the development seed that the screens show. */
export async function findSeedIds(server) {
  const student = await signInSeedUser(server, 'student');
  const admin = await signInSeedUser(server, 'admin');

  async function findItem(path, isMatch = () => true, user = student) {
    const { items } = await server.sendRequest(`GET ${path}`, { user });
    return items.find(isMatch);
  }

  const course = await findItem('/courses', ({ code }) => code === 'PSCRB');
  const { batches } = await server.sendRequest(`GET /courses/${course.id}`);
  const enrolment = await findItem('/enrolments', ({ status }) => status === 'part_paid');
  const certificate = await findItem('/certificates', ({ status }) => status === 'issued');
  const checklistItem = await findItem('/documents', ({ status }) => status === 'rejected');
  const openTest = await findItem('/tests', ({ state }) => state === 'open');
  const pastOlympiad = await findItem('/olympiads', ({ phase }) => phase === 'results');
  return {
    studentId: student.id,
    courseId: course.id,
    openBatchId: batches.findLast(({ status }) => status === 'open').id,
    partPaidEnrolmentId: enrolment.id,
    bookedBatchId: enrolment.batchId,
    paymentId: enrolment.latestPayment.id,
    certifiedEnrolmentId: certificate.enrolmentId,
    certifiedBatchId: certificate.batchId,
    documentType: checklistItem.type,
    documentId: checklistItem.documents[0].id,
    openTestId: openTest.id,
    taughtBatchId: openTest.batchId,
    pastOlympiadId: pastOlympiad.id,
    olympiadEntryId: pastOlympiad.entry.id,
    submittedTestId: (await findItem('/tests', ({ state }) => state === 'submitted')).id,
    waitlistedCourseId: (await findItem('/waitlist-entries')).courseId,
    postId: (await findItem('/posts')).id,
    studyItemId: (await findItem('/study-items')).id,
    pendingDocumentId: (await findItem('/admin/documents', undefined, admin)).id,
    longNameUserId: (await findItem('/admin/students?search=Venkata', undefined, admin)).id,
  };
}
