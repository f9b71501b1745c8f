import {
  captureScreen,
  expect,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  signInWithEmail,
  test,
} from './support';
import { publishAssignmentWithPdf, saveMarks, submitPhoto } from './support/classwork';
import { recordCashPayment } from './support/fees';

test('a tutor runs a batch and a student studies in it', async ({ server, openDevice }) => {
  const tutor = await openDevice();

  await test.step('the tutor creates a workspace and a batch', async () => {
    await captureScreen(tutor, 'sign-in');
    await signInWithEmail(tutor, server, 'asha@example.com');
    await fillField(tutor, 'Your name', 'Asha Verma');
    await captureScreen(tutor, 'welcome');
    await pressButton(tutor, /I teach/);
    await fillField(tutor, 'Tuition or institute name', 'Sunrise Classes');
    await fillField(tutor, 'City', 'Pune');
    await pressButton(tutor, 'Create workspace');
    await captureScreen(tutor, 'tutor-home-empty');
    await pressButton(tutor, 'New batch');
    await fillField(tutor, 'Subject', 'Maths');
    await fillField(tutor, 'Class or grade', 'Class 10');
    await fillField(tutor, 'Monthly fee (₹)', '1,500');
    await captureScreen(tutor, 'batch-editor');
    await pressButton(tutor, 'Save batch');
    await pressButton(tutor, 'Invite students');
    await captureScreen(tutor, 'batch-invite');
  });

  const student = await openDevice(undefined, await findText(tutor, /\/join\//).innerText());

  await test.step('the student follows the invite link, signs in and asks to join', async () => {
    await signInWithEmail(student, server, 'aarav@example.com');
    await expect(findText(student, 'Class 10 Maths')).toBeVisible();
    await fillField(student, 'Student’s name', 'Aarav Mehta');
    await captureScreen(student, 'join-preview');
    await pressButton(student, 'Ask to join');
    await expect(findText(student, 'Waiting for approval')).toBeVisible();
  });

  await test.step('the tutor approves the student and publishes an assignment', async () => {
    await pressButton(tutor, 'Back');
    await captureScreen(tutor, 'batch-students');
    await pressButton(tutor, 'Approve Aarav Mehta');
    await openTab(tutor, 'Content');
    await publishAssignmentWithPdf(tutor, 'Quadratic equations', 20);
  });

  await test.step('the student submits a photo', async () => {
    await pressButton(student, /Quadratic equations/);
    await expect(findText(student, 'worksheet.pdf')).toBeVisible();
    await submitPhoto(student);
    await expect(findText(student, 'Submitted')).toBeVisible();
  });

  await test.step('the tutor records a cash fee', async () => {
    await openTab(tutor, 'Fees');
    await recordCashPayment(tutor, 'Aarav Mehta', '1000');
    await expect(findText(tutor, 'Partial')).toBeVisible();
  });

  await test.step('the tutor marks the work from the home screen, and the student sees the marks', async () => {
    await pressButton(tutor, 'Back');
    await captureScreen(tutor, 'tutor-home');
    await pressButton(tutor, /Aarav Mehta/);
    await saveMarks(tutor, 17.5);
    await expect(findText(student, '17.5 / 20')).toBeVisible();
    await captureScreen(student, 'student-marks');
  });

  await test.step('both home screens show the true state after a server restart', async () => {
    await server.restart();
    // New devices have no cache, so what they show comes from the database.
    const [tutorLaptop, studentLaptop] = await Promise.all([openDevice(), openDevice()]);
    await signInWithEmail(tutorLaptop, server, 'asha@example.com');
    await expect(findButton(tutorLaptop, 'Active students 1')).toBeVisible();
    await expect(findText(tutorLaptop, '₹500')).toBeVisible();
    await expect(findText(tutorLaptop, 'Nothing is waiting to be evaluated.')).toBeVisible();
    await signInWithEmail(studentLaptop, server, 'aarav@example.com');
    await expect(findButton(studentLaptop, /Class 10 Maths Mon, Wed, Fri/)).toBeVisible();
    await captureScreen(studentLaptop, 'student-home');
  });
});
