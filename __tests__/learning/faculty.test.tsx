import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildManagedTest, buildQuestions } from '@/dev/testing/fixtures/learning';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

const user = buildUser({ role: 'faculty' });

async function openQuestions(path = '/faculty/tests/new?batchId=batch-1') {
  await renderApp(path, { user });
  await typeText('Title', 'Fire theory');
  await pressControl('tab', /^Questions/);
}

async function typeQuestion() {
  await pressButton('Add question');
  await typeText('Question text', 'Port light?');
  await typeText('Option A', 'Green');
  await typeText('Option B', 'Red');
}

async function previewImport(result) {
  backend.setResponse('importQuestionText', result);
  await pressButton('Import');
  await typeText('Or paste questions', 'Pasted questions');
  await pressButton('Preview pasted text');
}

describe('the test editor', () => {
  it('saves a typed question without its unused options', async () => {
    backend.setResponse('createTest', buildManagedTest());
    await openQuestions();
    await typeQuestion();
    await pressControl('radio', 'B');
    await pressButton('Done');

    await pressButton('Save as draft');

    expect(backend.getRequests('createTest')[0].body).toMatchObject({
      batchId: 'batch-1',
      isDraft: true,
      questions: [{ text: 'Port light?', options: ['Green', 'Red'], correctIndex: 1 }],
    });
  });

  it('leads from the details of a new test to its questions', async () => {
    await renderApp('/faculty/tests/new?batchId=batch-1', { user });

    await pressButton('Next: questions');

    expect(screen.getByText('No questions yet')).toBeOnTheScreen();
  });

  it.each([
    ['Add 3 questions', 'Questions (5)'],
    ['Replace the test’s 2 questions', 'Questions (3)'],
  ])('after "%s" has %s', async (buttonName, expectedTab) => {
    backend.setResponse('getManagedTest', buildManagedTest({ questions: buildQuestions(2) }));
    await openQuestions('/faculty/tests/test-1/edit');
    await previewImport({ questions: buildQuestions(3), errors: [] });

    await pressButton(buttonName);

    expect(screen.getByRole('tab', { name: expectedTab })).toBeOnTheScreen();
  });

  it('has no default correct option', async () => {
    await openQuestions();
    await typeQuestion();

    await pressButton('Done');

    expect(await screen.findByText('Choose the correct option')).toBeOnTheScreen();
  });

  it('shows the errors of an import before anything is added', async () => {
    await openQuestions();

    await previewImport({
      questions: buildQuestions(2),
      errors: [{ row: 9, message: 'Line 9: The answer is missing' }],
    });

    expect(await screen.findByText('Line 9: The answer is missing')).toBeOnTheScreen();
  });

  it('asks before discarding imported questions', async () => {
    await openQuestions();
    await previewImport({ questions: buildQuestions(2), errors: [] });
    await pressButton('Add 2 questions');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 1,000 questions', async () => {
    backend.setResponse('getManagedTest', buildManagedTest({ questions: buildQuestions(1000) }));

    await openQuestions('/faculty/tests/test-1/edit');

    expect((await screen.findAllByText(/^Which agent/)).length).toBeLessThan(30);
  });
});

describe('results', () => {
  async function openResults(rowCount) {
    const rows = Array.from({ length: rowCount }, (_, index) => ({
      userId: `user-${index}`,
      fullName: `Cadet ${index}`,
      indosNo: null,
      status: 'submitted',
      isSyncedLate: true,
      rank: null,
      correctCount: 4,
      scorePercent: 80,
      passed: true,
    }));
    backend.setResponse('listTestResults', buildPage(rows));
    backend.setResponse('getTestStatistics', {
      test: buildManagedTest({ questions: buildQuestions(2) }),
      candidateCount: 4,
      gradedCount: 4,
      passedCount: 4,
      averagePercent: 80,
      histogram: [],
      correctCounts: [4, 1],
    });
    await renderApp('/faculty/tests/test-1/results', { user });
  }

  it('mounts only the visible rows of 5,000', async () => {
    await openResults(5000);

    expect((await screen.findAllByText('Synced late')).length).toBeLessThan(30);
  });

  it('corrects the key of a question that few answered correctly', async () => {
    backend.setResponse('correctTestKey');
    await openResults(4);
    await pressControl('tab', 'Questions');
    await pressButton(/Question 2/);

    await pressControl('radio', 'A. Water');
    await pressButton('Save and regrade');

    expect(backend.getRequests('correctTestKey')[0].body).toEqual({
      questionIndex: 1,
      correctIndex: 0,
    });
  });
});
